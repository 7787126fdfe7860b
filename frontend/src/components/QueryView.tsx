import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';
import { formatError } from '../i18n/format';
import { useIsOnline } from '../services/connectivity';
import type { QueryState } from '../services/queryState';

interface QueryPlaceholderProps {
  query: Omit<QueryState<unknown>, 'data'>;
  /** A skeleton of the final layout. */
  skeleton?: ReactNode;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton = <SkeletonRows /> }: QueryPlaceholderProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        illustration="antenna"
        tint="express"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        illustration="warning"
        tint="express"
        title={t('common.errorTitle')}
        message={formatError(query.error)}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        testID="query-error"
      />
    );
  }
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={t('common.loading')}
      testID="query-loading"
    >
      {skeleton}
    </View>
  );
}

interface QueryViewProps<T> extends QueryPlaceholderProps {
  query: QueryState<T>;
  children: (data: T) => ReactNode;
}

/** Renders `children` whenever there is data, cached or fresh, and a placeholder otherwise. */
export function QueryView<T>({ query, skeleton, children }: QueryViewProps<T>) {
  return query.data === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.data)
  );
}
