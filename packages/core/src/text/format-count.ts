/** Returns "1 task" or "3 tasks". `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}
