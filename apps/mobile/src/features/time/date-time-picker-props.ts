export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A LocalDate in date mode and a LocalTime in time mode. `onSelect` receives the same form. */
  value: string;
  onSelect: (value: string) => void;
  /** Called after a selection and after a cancellation. The picker is open for as long as it is mounted. */
  onClose: () => void;
}
