import type { AuthBrowser } from './auth-browser';

export function createAuthBrowser(): AuthBrowser {
  return {
    getReturnUrl: (route) => `${window.location.origin}/${route}`,
    openUrl(authorizationUrl) {
      window.location.assign(authorizationUrl);
      return Promise.resolve(null);
    },
  };
}
