/** Runs an OAuth flow in the system browser. */
export interface AuthBrowser {
  /** Returns the URL that opens the app's `route`, such as "sign-in". */
  getReturnUrl: (route: string) => string;
  /**
   * Returns the query parameters with which the browser came back, or null when the user closed it.
   * On the web the page navigates away and the result is null. On the web and on Android the return URL
   * also opens its route, which is the only delivery after the app was terminated.
   */
  openUrl: (authorizationUrl: string, returnUrl: string) => Promise<Record<string, string> | null>;
}
