import formBody from '@fastify/formbody';
import { markRoutesPublic } from '@planner/server/auth/require-sessions';
import { createServer, type Server } from '@planner/server/create-server';
import type { DevDependencies } from './create-dev-dependencies.ts';

/** Returns the production server with the fakes' routes beside its own, so that a phone needs one port. */
export async function createDevServer(dependencies: DevDependencies): Promise<Server> {
  const server = await createServer(dependencies);
  await server.app.register(async (scope) => {
    markRoutesPublic(scope);
    await scope.register(formBody);
    dependencies.devRoutes.forEach((addRoutes) => addRoutes(scope));
  });
  return server;
}
