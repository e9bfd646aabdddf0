import { scrubError } from '@planner/core/monitoring/scrub-error';
import type { FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  stream: { write: (line: string) => void };
}

function findLoggedError(fields: unknown): Error | null {
  const error = fields instanceof Object && 'err' in fields ? fields.err : fields;
  return error instanceof Error ? error : null;
}

/** Logs route patterns instead of URLs, and errors without their messages. */
export function createLoggerOptions({ level, stream }: LogOptions): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
      err(error) {
        const { name, message, stack = '' } = scrubError(error);
        return { type: name, message, stack };
      },
    },
    hooks: {
      // Pino and Fastify's plugins use the error's message as the log message.
      logMethod(logArguments, writeLog) {
        const [fields, message] = logArguments;
        const error = findLoggedError(fields);
        if (error !== null && (message === undefined || message === error.message)) {
          writeLog.call(this, { err: error }, error.name);
        } else {
          writeLog.apply(this, logArguments);
        }
      },
    },
  };
}
