/** A refusal whose `message` is written for the user. The app displays it and does not report it. */
export class UserError extends Error {
  override name = 'UserError';
}
