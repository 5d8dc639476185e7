import type { BackupKind } from '../../domain/backup/backupFileName';
import type { IconName } from '../common/Icon';

export const BACKUP_ICONS: Record<BackupKind, IconName> = {
  full: 'archive-arrow-down-outline',
  light: 'database-export-outline',
};
