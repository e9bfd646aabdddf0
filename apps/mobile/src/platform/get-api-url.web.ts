/** The server serves the web build, so the API has the page's origin. */
export function getApiUrl(): string {
  return window.location.origin;
}
