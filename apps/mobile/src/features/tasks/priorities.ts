export const PRIORITIES = [
  { name: 'None', color: 'outline' },
  { name: 'Low', color: 'accent' },
  { name: 'Medium', color: 'warning' },
  { name: 'High', color: 'danger' },
] as const;

export function getPriority(priority: number) {
  return PRIORITIES[priority] ?? PRIORITIES[0];
}

export function describePriority(priority: number): string {
  return `${getPriority(priority).name} priority`;
}
