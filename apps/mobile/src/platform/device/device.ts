export interface Region {
  locale: string;
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
}

/** Each subscribe function returns the function that unsubscribes. */
export interface Device {
  getRegion: () => Region;
  subscribeToForeground: (listener: () => void) => () => void;
  subscribeToBackground: (listener: () => void) => () => void;
  subscribeToReconnection: (listener: () => void) => () => void;
}
