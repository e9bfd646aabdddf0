/** Turns off what a Sentry SDK collects by itself. The server, the phones and the web client share it. */
export const ERRORS_ONLY_SENTRY_OPTIONS = {
  defaultIntegrations: false,
  maxBreadcrumbs: 0,
  sendClientReports: false,
} as const;
