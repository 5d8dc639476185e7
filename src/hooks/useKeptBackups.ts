import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '../providers/servicesContext';
import {
  type BackupRequest,
  createBackup,
  type CreatedBackup,
} from '../services/backup/createBackup';
import { type KeptBackup, listKeptBackups } from '../services/backup/keptBackups';

import { useWrite } from './useWrite';

export function useKeptBackups(): UseQueryResult<KeptBackup[]> {
  const { fileSystem } = useDevice();
  return useQuery({ queryKey: ['keptBackups'], queryFn: () => listKeptBackups(fileSystem) });
}

export function useDeleteKeptBackup(): (backup: KeptBackup) => Promise<void> {
  return useWrite(({ device }, { file }: KeptBackup) => device.fileSystem.deleteFile(file.uri));
}

export function useCreateBackup(): (request: BackupRequest) => Promise<CreatedBackup> {
  return useWrite(createBackup);
}
