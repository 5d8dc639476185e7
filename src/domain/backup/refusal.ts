import type { backup } from '../../i18n/en/backup';
import { t } from '../../i18n/translate';
import { AppError } from '../errors';

export type RefusalReason = keyof typeof backup.refusals;

const EMPTY_VALUES = { name: '', limit: '', record: '', field: '' };

/** A file that cannot be restored. `values` fill the placeholders in the text of `reason`. */
export class BackupRefusal extends AppError {
  constructor(reason: RefusalReason, message: string, values: Partial<typeof EMPTY_VALUES> = {}) {
    const cause = t(`backup.refusals.${reason}`, { ...EMPTY_VALUES, ...values });
    super('backupUnreadable', message, { values: { cause } });
  }
}
