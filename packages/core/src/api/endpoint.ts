/** The part of an arktype schema that the API client and the server use. */
export interface Schema<Input = unknown, Output = unknown> {
  inferIn: Input;
  infer: Output;
  assert: (data: unknown) => Output;
}

/**
 * One JSON route, declared once for the app and the server. The input is the query string of a GET or
 * DELETE request and the body of any other.
 */
export interface Endpoint<Input extends Schema = Schema, Output extends Schema = Schema> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: `/api/${string}`;
  input: Input;
  output: Output;
}

export function defineEndpoint<Input extends Schema, Output extends Schema>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}

export function hasRequestBody({ method }: Endpoint): boolean {
  return method !== 'GET' && method !== 'DELETE';
}
