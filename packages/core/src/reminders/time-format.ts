/** How a device writes dates and times. */
export interface ClockFormat {
  locale: string;
  uses24HourClock: boolean;
}

export interface TimeFormat extends ClockFormat {
  /** The account's time zone. */
  timeZone: string;
}
