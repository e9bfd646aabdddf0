/** The service no longer accepts the stored credentials, so the user must connect it again. */
export class ReauthRequiredError extends Error {
  override name = 'ReauthRequiredError';
}
