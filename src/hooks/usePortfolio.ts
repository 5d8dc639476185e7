import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useReducer } from 'react';

import type { Portfolio } from '../domain/portfolio';
import { useServices } from '../providers/servicesContext';
import { useToday } from '../providers/todayContext';
import { readPortfolio } from '../storage/portfolioReader';

const PORTFOLIO_KEY = 'portfolio';

/**
 * The one read behind every list. An unfocused screen does not render, and on regaining focus it
 * renders only if the portfolio has changed. `useIsFocused` would render it on every focus change.
 */
export function usePortfolio(): UseQueryResult<Portfolio> {
  // Rendering depends on `navigation.isFocused()`, which the React Compiler cannot track.
  'use no memo';
  const { database } = useServices();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const today = useToday();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  const query = useQuery({
    queryKey: [PORTFOLIO_KEY, today],
    queryFn: () => database.read((db) => readPortfolio(db, today)),
    notifyOnChangeProps: () => (navigation.isFocused() ? undefined : []),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });

  const renderedPortfolio = query.data;
  useFocusEffect(
    useCallback(() => {
      const queryKey = [PORTFOLIO_KEY, today];
      if (queryClient.getQueryData(queryKey) !== renderedPortfolio) forceRender();
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient, today, renderedPortfolio]),
  );

  return query;
}
