import { useEffect, useState } from 'react';

import { useDevice } from '../providers/servicesContext';
import type { BackupFile } from '../services/backup/pickBackupFile';
import { type Backup, readBackup } from '../services/backup/readBackup';
import { deleteTemporaryDirectory } from '../services/temporaryFiles';

type BackupFileState =
  { status: 'reading' } | { status: 'read'; backup: Backup } | { status: 'failed'; error: unknown };

/**
 * Reads one file for as long as the component is mounted, then deletes the copy of a picked file.
 * Not a query, because every write would read and validate the whole backup again.
 */
export function useBackupFile({ uri, temporaryDirectoryUri }: BackupFile): BackupFileState {
  const device = useDevice();
  const [state, setState] = useState<BackupFileState>({ status: 'reading' });

  useEffect(() => {
    readBackup(device, uri).then(
      (backup) => setState({ status: 'read', backup }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      if (temporaryDirectoryUri) void deleteTemporaryDirectory(device, temporaryDirectoryUri);
    };
  }, [device, uri, temporaryDirectoryUri]);

  return state;
}
