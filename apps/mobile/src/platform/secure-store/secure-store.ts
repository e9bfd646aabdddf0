/** Small values that are needed before an account's database is open. */
export interface SecureStore {
  getValue: (key: string) => Promise<string | null>;
  setValue: (key: string, value: string) => Promise<void>;
  deleteValue: (key: string) => Promise<void>;
}
