import { type } from 'arktype';
import { defineEndpoint } from './endpoint.ts';

export const oauthServiceSchema = type("'googleCalendar' | 'outlookCalendar' | 'googleDrive' | 'todoist'");
export type OAuthService = typeof oauthServiceSchema.infer;

/** The query parameters with which the browser returns after consent. */
export const oauthResponseSchema = type({ code: '0 < string <= 4000', state: '0 < string <= 2000' });
export type OAuthResponse = typeof oauthResponseSchema.infer;

/**
 * Starts a code flow that grants access to `service`. The browser returns to `returnUrl`
 * (`dailyplanner://connected` or `<web origin>/connected`) with `code` and `state`, or with `error`.
 * The same session then sends them to the endpoint of the feature that uses the service.
 */
export const startOAuthEndpoint = defineEndpoint({
  method: 'POST',
  path: '/api/oauth/start',
  input: type({ service: oauthServiceSchema, returnUrl: 'string <= 500' }),
  output: type({ authorizationUrl: 'string' }),
});
