/** Returns the web, mail or phone URL that a link's `destination` stands for, or null for any other scheme. */
export function toOpenableUrl(destination: string): string | null {
  const url = destination.replace(/^<|>$/g, '');
  if (/^(https?:\/\/|mailto:|tel:)/i.test(url)) {
    return url;
  }
  if (/^www\./i.test(url)) {
    return `https://${url}`;
  }
  return /^[\w.+-]+@[\w.-]+$/.test(url) ? `mailto:${url}` : null;
}
