import type { Confirmation } from './confirmation';

export function confirmAction({ title, message }: Confirmation): Promise<boolean> {
  return Promise.resolve(window.confirm(`${title}\n\n${message}`));
}
