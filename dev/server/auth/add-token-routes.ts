import type { AuthProvider } from '@planner/core/api/auth-endpoints';
import { createRandomToken } from '@planner/server/crypto/tokens';
import { parseInput } from '@planner/server/http/parse-input';
import { type } from 'arktype';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { exportJWK, type CryptoKey } from 'jose';
import type { FakeIssuer } from './fake-issuer.ts';

const clientSchema = type({ client_id: 'string', client_secret: 'string' });
const tokenRequestSchema = type({ grant_type: "'authorization_code'", client_id: 'string', code: 'string' });
const revocationSchema = type({ token: 'string' });

export type ClientSecretCheck = (clientId: string, clientSecret: string) => boolean | Promise<boolean>;

interface TokenRoutesOptions {
  provider: AuthProvider;
  issuer: FakeIssuer;
  publicKey: CryptoKey;
  isClientSecretValid: ClientSecretCheck;
}

/** Adds the part of a provider that the server calls. */
export function addTokenRoutes(app: FastifyInstance, options: TokenRoutesOptions): void {
  const { provider, issuer, publicKey, isClientSecretValid } = options;
  const basePath = `/dev/oidc/${provider}`;

  async function authenticateClient(request: FastifyRequest, reply: FastifyReply) {
    const client = parseInput(clientSchema, request.body);
    if (!(await isClientSecretValid(client.client_id, client.client_secret))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  }

  app.get(`${basePath}/keys`, async () => ({ keys: [await exportJWK(publicKey)] }));

  app.post(`${basePath}/token`, { preHandler: authenticateClient }, (request, reply) => {
    const { code, client_id: clientId } = parseInput(tokenRequestSchema, request.body);
    const identityToken = issuer.redeemCode(code, clientId);
    if (identityToken === null) {
      return reply.code(400).send({ error: 'invalid_grant' });
    }
    return reply.send({
      token_type: 'Bearer',
      access_token: createRandomToken(),
      id_token: identityToken,
      // Google issues a refresh token only for offline access.
      ...(provider === 'apple' && { refresh_token: `refresh-${createRandomToken()}` }),
    });
  });

  app.post(`${basePath}/revoke`, { preHandler: authenticateClient }, (request, reply) => {
    issuer.revokedTokens.push(parseInput(revocationSchema, request.body).token);
    return reply.send();
  });
}
