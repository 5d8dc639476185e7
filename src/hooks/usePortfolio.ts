import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Portfolio } from '../domain/portfolio';
import { useServices } from '../providers/servicesContext';
import { useToday } from '../providers/todayContext';
import { readPortfolio } from '../storage/readModels';

const PORTFOLIO_KEY = 'portfolio';

/** The one read behind every list. Screens that are out of sight neither refetch nor render. */
export function usePortfolio(): UseQueryResult<Portfolio> {
  const { database } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: [PORTFOLIO_KEY, today],
    queryFn: () => database.read((db) => readPortfolio(db, today)),
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

/** Also refetches when no screen in sight uses the portfolio, so that the next one is current. */
export async function refreshPortfolio(queryClient: QueryClient, today: string): Promise<void> {
  await queryClient.refetchQueries({ queryKey: [PORTFOLIO_KEY, today] }, { cancelRefetch: false });
}
