import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from './auth-browser';

export function createAuthBrowser(): AuthBrowser {
  return {
    getReturnUrl: (route) => `dailyplanner://${route}`,
    async openUrl(authorizationUrl, returnUrl) {
      const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
      return 'url' in result ? Object.fromEntries(new URL(result.url).searchParams) : null;
    },
  };
}
