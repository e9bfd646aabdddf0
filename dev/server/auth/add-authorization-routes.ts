import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import { parseInput } from '@planner/server/http/parse-input';
import { type } from 'arktype';
import type { FastifyInstance } from 'fastify';
import { sendDevPage } from '../send-dev-page.ts';
import type { FakeIssuer } from './fake-issuer.ts';

const PAGE_TITLES = { apple: 'Local stand-in for Apple', google: 'Local stand-in for Google' };
const CANCELLATION_ERRORS = { apple: 'user_cancelled_authorize', google: 'access_denied' };

// Without an action, the form posts to the page's own URL, query string included.
const SIGN_IN_FORM_HTML = `
  <p>Use the same name on two devices to share an account. A new name starts a new account.</p>
  <form method="post">
    <label for="accountName">Account name</label>
    <input id="accountName" name="accountName" value="dev" required maxlength="100" autocapitalize="none" autocorrect="off">
    <button>Continue</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>`;

const formSchema = type({ accountName: 'string <= 100', 'cancel?': 'string' });

interface AuthorizationRoutesOptions {
  provider: AuthProvider;
  issuer: FakeIssuer;
  redirectUri: string;
}

function renderFormPost(redirectUri: string, parameters: Record<string, string>): string {
  const inputs = Object.entries(parameters).map(
    ([name, value]) => `<input type="hidden" name="${name}" value="${value}">`,
  );
  return `<form method="post" action="${redirectUri}">${inputs.join('')}</form>
    <script>document.forms[0].submit()</script>`;
}

/** Adds the part of a provider that the user's browser visits. */
export function addAuthorizationRoutes(app: FastifyInstance, options: AuthorizationRoutesOptions): void {
  const { provider, issuer, redirectUri } = options;
  const path = `/dev/oidc/${provider}/authorize`;
  const querySchema = type({
    client_id: 'string',
    redirect_uri: type.unit(redirectUri),
    response_type: "'code'",
    'response_mode?': "'form_post'",
    // The pattern makes it safe in HTML.
    state: /^[\w-]+$/,
    nonce: 'string',
  });

  app.get(path, (_request, reply) => sendDevPage(reply, PAGE_TITLES[provider], SIGN_IN_FORM_HTML));

  app.post(path, async (request, reply) => {
    const query = parseInput(querySchema, request.query);
    const { accountName, cancel } = parseInput(formSchema, request.body);
    const parameters: Record<string, string> = { state: query.state };
    if (cancel === undefined) {
      const authorization = { accountName, clientId: query.client_id, nonce: query.nonce };
      parameters.code = (await issuer.issueCredential(authorization)).authorizationCode;
    } else {
      parameters.error = CANCELLATION_ERRORS[provider];
    }
    return query.response_mode === 'form_post'
      ? sendDevPage(reply, 'Returning to the app', renderFormPost(redirectUri, parameters))
      : reply.redirect(`${redirectUri}?${new URLSearchParams(parameters).toString()}`, 303);
  });
}
