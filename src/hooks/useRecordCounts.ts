import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { RecordCounts } from '../domain/backup/backupSummary';
import { useServices } from '../providers/servicesContext';
import { readRecordCounts } from '../storage/allRecords';

export function useRecordCounts(): UseQueryResult<RecordCounts> {
  const { database } = useServices();
  return useQuery({
    queryKey: ['recordCounts'],
    queryFn: () => database.read(readRecordCounts),
    gcTime: 0,
  });
}
