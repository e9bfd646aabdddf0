/** A service refused a message. `code` is logged, so it holds no address or content. */
export class DeliveryError extends Error {
  override name = 'DeliveryError';
  readonly code: string;

  constructor(code: string) {
    super(`The message was refused with code ${code}`);
    this.code = code;
  }
}
