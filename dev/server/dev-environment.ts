import type { Clock } from '@planner/core/time/clock';
import type { FastifyInstance } from 'fastify';

/** Adds a fake's HTTP routes, such as a consent page. They are public, accept forms, and start with /dev. */
export type DevRoutes = (app: FastifyInstance) => void;

/** What a fake can know about the dev server that it is injected into. */
export interface DevEnvironment {
  /** The origin at which a browser or phone reaches the server. */
  publicUrl: string;
  /** The origin at which the server reaches itself. */
  loopbackUrl: string;
  clock: Clock;
  /** Where fakes keep files. It may not exist yet, and it is removed with the databases. */
  dataDirectory: string;
  addRoutes: (routes: DevRoutes) => void;
}
