import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Landlord } from '../domain/landlord';
import { useServices } from '../providers/servicesContext';
import { getLandlord, saveLandlord } from '../storage/landlordRepository';

import { useWrite } from './useWrite';

export function useLandlord(): UseQueryResult<Landlord> {
  const { database } = useServices();
  return useQuery({ queryKey: ['landlord'], queryFn: () => database.read(getLandlord), gcTime: 0 });
}

export function useSaveLandlord(): (landlord: Landlord) => Promise<void> {
  return useWrite(({ database }, landlord: Landlord) =>
    database.write((db) => saveLandlord(db, landlord)),
  );
}
