import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../server-context.ts';

export function registerHealthCheck(app: FastifyInstance, { controlDatabase }: ServerContext): void {
  app.get('/api/health', { config: { isPublic: true }, logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(controlDatabase);
    return { status: 'ok' };
  });
}
