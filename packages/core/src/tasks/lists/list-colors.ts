export const LIST_COLORS = [
  { name: 'Blue', color: '#3478D9' },
  { name: 'Green', color: '#2E9A62' },
  { name: 'Orange', color: '#CF7414' },
  { name: 'Purple', color: '#8B5CE0' },
  { name: 'Red', color: '#DB4B40' },
  { name: 'Teal', color: '#1898A3' },
  { name: 'Pink', color: '#D44F96' },
  { name: 'Gray', color: '#808080' },
] as const;

export function getNextListColor(listCount: number): string {
  return (LIST_COLORS[listCount % LIST_COLORS.length] ?? LIST_COLORS[0]).color;
}
