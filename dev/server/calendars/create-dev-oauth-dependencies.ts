import type { OAuthClient, OAuthTokens } from '@planner/server/oauth/oauth-client';
import { OAUTH_CALLBACK_PATH } from '@planner/server/oauth/oauth-flow';
import { ReauthRequiredError } from '@planner/server/oauth/reauth-required-error';
import { createHash, randomUUID } from 'node:crypto';
import type { DevEnvironment } from '../dev-environment.ts';
import { sendDevPage } from '../send-dev-page.ts';

const AUTHORIZE_PATH = '/dev/oauth/authorize';
const USER_PATH = '/dev/oauth/user';
const TOKEN_LIFETIME_SECONDS = 3600;

const CONSENT_FORM = `
  <p>This local page stands in for the service's consent screen.</p>
  <form method="post">
    <label for="email">Email address</label>
    <input id="email" name="email" type="email" value="user@example.com" required>
    <button>Allow</button>
    <button name="error" value="access_denied" formnovalidate>Cancel</button>
  </form>`;

interface AuthorizeRequest {
  Querystring: { state: string; codeChallenge: string };
  Body: { email: string; error?: string };
}

/** A token names its user, so it is still valid after the dev server restarts. */
function getTokenEmail(token: string): string {
  return decodeURIComponent(token.slice(token.indexOf(':') + 1));
}

/** Returns the user whose token `authorizedFetch` sends, so that a fake service can select their data. */
export async function fetchDevUserEmail(
  { loopbackUrl }: DevEnvironment,
  authorizedFetch: typeof fetch,
): Promise<string> {
  return (await authorizedFetch(loopbackUrl + USER_PATH)).text();
}

/** Stands in for the vendors' OAuth servers. Tests revoke and inspect tokens through `fakeOAuth`. */
export function createDevOAuthDependencies({ publicUrl, addRoutes }: DevEnvironment) {
  const authorizations = new Map<string, { email: string; codeChallenge: string }>();
  const latestTokens = new Map<string, OAuthTokens>();
  const revokedTokens = new Set<string | null>();

  function issueTokens(email: string): OAuthTokens {
    const createToken = () => `${randomUUID()}:${encodeURIComponent(email)}`;
    const tokens = {
      accessToken: createToken(),
      refreshToken: createToken(),
      expiresInSeconds: TOKEN_LIFETIME_SECONDS,
    };
    latestTokens.set(email, tokens);
    return tokens;
  }

  function createClient(issuer: string): OAuthClient {
    return {
      issuer,
      getAuthorizationUrl: ({ state, codeChallenge }) =>
        `${publicUrl}${AUTHORIZE_PATH}?${new URLSearchParams({ state, codeChallenge }).toString()}`,
      exchangeCode({ code, codeVerifier }) {
        const authorization = authorizations.get(code);
        authorizations.delete(code);
        return authorization?.codeChallenge === createHash('sha256').update(codeVerifier).digest('base64url')
          ? Promise.resolve(issueTokens(authorization.email))
          : Promise.reject(new ReauthRequiredError('code is unknown or does not match codeVerifier'));
      },
      refreshTokens: (refreshToken) =>
        revokedTokens.has(refreshToken)
          ? Promise.reject(new ReauthRequiredError('refreshToken is revoked'))
          : Promise.resolve(issueTokens(getTokenEmail(refreshToken))),
      revokeTokens({ accessToken, refreshToken }) {
        revokedTokens.add(accessToken).add(refreshToken);
        return Promise.resolve();
      },
    };
  }

  addRoutes((app) => {
    app.get(AUTHORIZE_PATH, (_request, reply) => sendDevPage(reply, 'Connect an account', CONSENT_FORM));

    app.post<AuthorizeRequest>(AUTHORIZE_PATH, ({ query, body }, reply) => {
      const response = new URLSearchParams({ state: query.state });
      if (body.error === undefined) {
        const code = randomUUID();
        authorizations.set(code, { email: body.email, codeChallenge: query.codeChallenge });
        response.set('code', code);
      } else {
        response.set('error', body.error);
      }
      return reply.redirect(`${publicUrl}${OAUTH_CALLBACK_PATH}?${response.toString()}`, 303);
    });

    app.get(USER_PATH, ({ headers }, reply) => {
      const token = headers.authorization?.replace('Bearer ', '');
      return token === undefined || revokedTokens.has(token) ? reply.code(401).send() : getTokenEmail(token);
    });
  });

  return {
    oauthClients: {
      googleCalendar: createClient('google'),
      googleDrive: createClient('google'),
      outlookCalendar: createClient('microsoft'),
      todoist: createClient('todoist'),
    },
    fakeOAuth: { latestTokens, revokedTokens },
  };
}
