// Chrome, Chromium, Firefox, Safari and Edge on Windows.
const PUSH_SERVICE_DOMAINS = [
  'fcm.googleapis.com',
  'jmt17.google.com',
  'push.services.mozilla.com',
  'push.apple.com',
  'notify.windows.com',
];

/** The server posts to the endpoint that a client gives it, so only the browsers' push services are accepted. */
export function isPushServiceUrl(endpoint: string): boolean {
  const url = URL.parse(endpoint);
  return (
    url !== null &&
    endpoint.startsWith(`https://${url.hostname}/`) &&
    PUSH_SERVICE_DOMAINS.some((domain) => `.${url.hostname}`.endsWith(`.${domain}`))
  );
}
