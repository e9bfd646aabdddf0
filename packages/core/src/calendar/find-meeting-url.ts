const MEETING_DOMAINS = [
  'chime.aws',
  'facetime.apple.com',
  'gotomeeting.com',
  'meet.google.com',
  'meet.goto.com',
  'meet.jit.si',
  'teams.live.com',
  'teams.microsoft.com',
  'webex.com',
  'whereby.com',
  'zoom.com',
  'zoom.us',
];

// The last character excludes punctuation that ends the surrounding sentence.
const HTTPS_URL_PATTERN = /https:\/\/([\w.-]+)\/[^\s<>"]*[^\s<>"'.,;:!?)\]]/gi;

/** Returns the first link to a video meeting service in `texts`, or null. */
export function findMeetingUrl(texts: (string | null | undefined)[]): string | null {
  for (const [url, host = ''] of texts.join('\n').matchAll(HTTPS_URL_PATTERN)) {
    if (MEETING_DOMAINS.some((domain) => `.${host.toLowerCase()}`.endsWith(`.${domain}`))) {
      return url;
    }
  }
  return null;
}
