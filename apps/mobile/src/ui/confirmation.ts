export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}
