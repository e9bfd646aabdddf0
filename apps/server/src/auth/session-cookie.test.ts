import cookie from '@fastify/cookie';
import { fastify } from 'fastify';
import { setSessionCookie } from './session-cookie.ts';

test('under HTTPS the cookie is Secure and has the __Host- prefix', async () => {
  const app = await fastify().register(cookie);
  app.get('/', (_request, reply) => {
    setSessionCookie({ publicUrl: 'https://planner.example' }, reply, 'token');
    return {};
  });

  const response = await app.inject('/');

  expect(response.cookies).toMatchObject([{ name: '__Host-planner-session', secure: true, path: '/' }]);
});
