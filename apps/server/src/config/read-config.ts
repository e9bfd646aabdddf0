import type { Schema } from '@planner/core/api/endpoint';
import { TraversalError, type ArkError } from 'arktype';

export class ConfigError extends Error {
  override name = 'ConfigError';
}

// arktype's `message`, and `expected` for a union, quote the value, which can be a secret.
function describeProblem({ code, path, expected }: ArkError): string {
  const name = String(path[0]);
  if (code === 'required') {
    return `${name} is missing`;
  }
  return code === 'union' ? `${name} is not one of the accepted values` : `${name} must be ${expected}`;
}

/** Validates environment variables; an empty one counts as unset. One ConfigError names every problem. */
export function readConfig<Config>(schema: Schema<unknown, Config>, environment: NodeJS.ProcessEnv): Config {
  try {
    return schema.assert(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  } catch (error) {
    if (!(error instanceof TraversalError)) {
      throw error;
    }
    const problems = error.arkErrors.issues.map((issue) => `  ${describeProblem(issue)}`);
    throw new ConfigError(['Invalid configuration:', ...problems].join('\n'));
  }
}
