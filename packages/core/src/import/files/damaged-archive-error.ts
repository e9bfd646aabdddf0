import { UserError } from '../../user-error.ts';

export class DamagedArchiveError extends UserError {
  constructor(options?: ErrorOptions) {
    super('This archive is damaged or incomplete. Download or export it again.', options);
  }
}
