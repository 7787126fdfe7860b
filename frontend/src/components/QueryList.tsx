import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { formatError } from '../i18n/format';
import type { PagedQueryState, QueryState } from '../services/queryState';
import { spacing } from '../theme';
import { useBottomPadding } from './insets';
import { Notice } from './Notice';
import { QueryPlaceholder } from './QueryView';
import { useRefreshControl } from './useRefreshControl';

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: QueryState<Item[]> & Partial<PagedQueryState<Item>>;
  skeleton?: ReactNode;
  emptyState: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A list with its loading, error, offline and empty states, pull to refresh and paging. */
export function QueryList<Item>(props: QueryListProps<Item>) {
  const { query, skeleton, emptyState, contentContainerStyle, ...listProps } = props;
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  const { data, error, hasNextPage, isFetchingNextPage, loadNextPage, refetch } = query;

  const footer = isFetchingNextPage ? (
    <ActivityIndicator aria-label={t('common.loading')} style={styles.footer} />
  ) : error && data ? (
    <View style={styles.footer}>
      <Notice
        message={formatError(error)}
        action={{
          label: t('common.retry'),
          onPress: hasNextPage && loadNextPage ? loadNextPage : () => void refetch(),
        }}
      />
    </View>
  ) : null;

  return (
    <FlashList
      data={data ?? []}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={
        data ? emptyState : <QueryPlaceholder query={query} skeleton={skeleton} />
      }
      ListFooterComponent={footer}
      onEndReached={error ? undefined : loadNextPage}
      onEndReachedThreshold={0.8}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { paddingBottom },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  separator: { height: spacing.md },
  footer: { paddingVertical: spacing.lg },
});
