/** Returns the `code` of a Node, Fastify or PostgreSQL error. */
export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : null;
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes(getErrorCode(error) ?? '');
}
