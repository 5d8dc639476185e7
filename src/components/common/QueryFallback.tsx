import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { describeError } from '../../i18n/describeError';
import { t } from '../../i18n/translate';

import { EmptyState } from './EmptyState';
import { StackHeader } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Skeleton } from './Skeleton';

interface LoadErrorProps {
  error: unknown;
  onRetry: () => void;
}

export function LoadError({ error, onRetry }: LoadErrorProps): ReactElement {
  const description = describeError(error, {
    title: t('common.loadFailed.title'),
    message: t('common.loadFailed.message'),
  });
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      {...description}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

function NotFound(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-search-outline"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
      action={{ label: t('common.notFound.action'), onPress: () => navigation.goBack() }}
    />
  );
}

interface QueryFallbackProps {
  query: UseQueryResult;
}

/** A screen's body while it has no record to show: loading, an error, or not found. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  const isLoading = query.isPending || query.isFetching;
  return (
    <ScrollContent>
      {isLoading && <Skeleton />}
      {!isLoading && query.isError && (
        <LoadError error={query.error} onRetry={() => void query.refetch()} />
      )}
      {!isLoading && !query.isError && <NotFound />}
    </ScrollContent>
  );
}

/** `QueryFallback` as a whole pushed screen. */
export function FallbackScreen({
  title,
  query,
}: QueryFallbackProps & { title: string }): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
