import { androidpublisher } from '@googleapis/androidpublisher';
import { createGooglePlayVerifier } from '@planner/server/subscriptions/verifiers/create-google-play-verifier';
import createFastify from 'fastify';
import { OAuth2Client } from 'google-auth-library';
import { SignJWT } from 'jose';
import { generateKeyPairSync } from 'node:crypto';

export const PACKAGE_NAME = 'app.dailyplannernotes';
const PUSH_AUDIENCE = 'https://planner.example/api/subscription/notifications/google-play';
const PUSH_EMAIL = 'billing@planner.example';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

/** Serves the Play Developer API and Google's signing keys on loopback, with the production verifier on them. */
export async function startFakeGooglePlay() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const subscriptions = new Map();

  const app = createFastify();
  app.get('/certs', () => ({ key: publicKey.export({ type: 'spki', format: 'pem' }) }));
  app.get(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    ({ params }, reply) =>
      subscriptions.get(params.token) ??
      reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } }),
  );
  app.post(`${PURCHASES_PATH}/subscriptions/:productId/tokens/:token`, ({ params }) => {
    subscriptions.get(params.token.replace(':acknowledge', '')).acknowledgementState =
      'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return {};
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const client = new OAuth2Client({ endpoints: { oauth2FederatedSignonPemCertsUrl: `${url}/certs` } });
  client.setCredentials({ access_token: 'access-token' });

  return {
    subscriptions,
    verifier: createGooglePlayVerifier({
      packageName: PACKAGE_NAME,
      publisher: androidpublisher({ version: 'v3', auth: client, rootUrl: url }),
      tokenClient: client,
      pushAudience: PUSH_AUDIENCE,
      pushEmail: PUSH_EMAIL,
    }),
    /** Returns the identity token that Pub/Sub sends with a push. */
    signPushToken: (claims = {}, key = privateKey) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: PUSH_AUDIENCE,
        email: PUSH_EMAIL,
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: 'key' })
        .setIssuedAt()
        .setExpirationTime('1h')
        .sign(key),
    close: () => app.close(),
  };
}
