import type { OAuthService } from '@planner/core/api/oauth-endpoints';
import { type } from 'arktype';
import { ClientSecretBasic } from 'openid-client';
import { createOAuthClient } from './create-oauth-client.ts';
import type { OAuthClient } from './oauth-client.ts';

export const oauthConfigSchema = type({
  GOOGLE_CLIENT_ID: 'string',
  GOOGLE_CLIENT_SECRET: 'string',
  MICROSOFT_CLIENT_ID: 'string',
  MICROSOFT_CLIENT_SECRET: 'string',
  TODOIST_CLIENT_ID: 'string',
  TODOIST_CLIENT_SECRET: 'string',
});
type OAuthConfig = typeof oauthConfigSchema.infer;

export interface OAuthDependencies {
  oauthClients: Record<OAuthService, OAuthClient>;
}

function createGoogleClient(config: OAuthConfig, scopeNames: string[]): OAuthClient {
  return createOAuthClient({
    metadata: {
      issuer: 'https://accounts.google.com',
      authorization_endpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      token_endpoint: 'https://oauth2.googleapis.com/token',
      revocation_endpoint: 'https://oauth2.googleapis.com/revoke',
    },
    clientId: config.GOOGLE_CLIENT_ID,
    clientSecret: config.GOOGLE_CLIENT_SECRET,
    scopes: scopeNames.map((name) => `https://www.googleapis.com/auth/${name}`),
    hasGranularConsent: true,
    // Google issues a refresh token only for offline access, and again only after a new consent.
    authorizationParameters: { access_type: 'offline', prompt: 'consent select_account' },
  });
}

function createMicrosoftClient(config: OAuthConfig, scopes: string[]): OAuthClient {
  return createOAuthClient({
    metadata: {
      issuer: 'https://login.microsoftonline.com/common/v2.0',
      authorization_endpoint: 'https://login.microsoftonline.com/common/oauth2/v2.0/authorize',
      token_endpoint: 'https://login.microsoftonline.com/common/oauth2/v2.0/token',
    },
    clientId: config.MICROSOFT_CLIENT_ID,
    clientSecret: config.MICROSOFT_CLIENT_SECRET,
    scopes: ['offline_access', ...scopes],
    authorizationParameters: { prompt: 'select_account' },
  });
}

function createTodoistClient(config: OAuthConfig): OAuthClient {
  return createOAuthClient({
    metadata: {
      issuer: 'https://todoist.com',
      authorization_endpoint: 'https://todoist.com/oauth/authorize',
      token_endpoint: 'https://todoist.com/oauth/access_token',
      revocation_endpoint: 'https://api.todoist.com/api/v1/revoke',
    },
    clientId: config.TODOIST_CLIENT_ID,
    clientSecret: config.TODOIST_CLIENT_SECRET,
    scopes: ['data:read'],
    revocation: { tokenName: 'accessToken', clientAuthentication: ClientSecretBasic() },
  });
}

export function createOAuthDependencies(config: OAuthConfig): OAuthDependencies {
  return {
    oauthClients: {
      googleCalendar: createGoogleClient(config, ['calendar.events', 'calendar.calendarlist.readonly']),
      googleDrive: createGoogleClient(config, ['drive.file']),
      outlookCalendar: createMicrosoftClient(config, ['Calendars.ReadWrite']),
      todoist: createTodoistClient(config),
    },
  };
}
