import type { HttpDependencies } from './http-dependencies.ts';
import { HttpError } from './http-error.ts';

const APP_URL_PREFIX = 'dailyplanner://';

/** Refuses a `returnUrl` that is not exactly `route`, such as `sign-in`, in the app or the web client. */
export function assertReturnUrl({ webOrigins }: HttpDependencies, returnUrl: string, route: string): void {
  const allowedUrls = [APP_URL_PREFIX + route, ...webOrigins.map((origin) => `${origin}/${route}`)];
  if (!allowedUrls.includes(returnUrl)) {
    throw new HttpError(400, 'invalidInput', `returnUrl must be one of ${allowedUrls.join(', ')}`);
  }
}

export function isWebReturnUrl(returnUrl: string): boolean {
  return !returnUrl.startsWith(APP_URL_PREFIX);
}
