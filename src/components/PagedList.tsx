import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';
import { Notice } from './Notice';
import {
  CachedNotice,
  getDisplayableData,
  QueryPlaceholder,
  type CachedNoticeProps,
  type QueryState,
} from './QueryView';
import { useBottomInset } from './useBottomInset';
import { useNextPageLoader, type Pagination } from './useNextPageLoader';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'onViewableItemsChanged' | 'getItemType' | 'extraData'
> {
  query: QueryState<unknown> & Partial<Pagination>;
  items: readonly Item[];
  updatedAt?: CachedNoticeProps['updatedAt'];
  zone?: CachedNoticeProps['zone'];
  /** For a list with a `SyncNotice` in its header. */
  hideCachedNotice?: boolean;
  skeleton: ReactNode;
  empty: ReactElement;
  /** Scrolls with the list and shows in every state. It remounts when the list becomes empty, so keep text fields outside. */
  header?: ReactNode;
  /** Follows the items or the empty state. */
  footer?: ReactNode;
}

/** A virtualized list with every query state and pull to refresh, for `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  items,
  updatedAt,
  zone,
  hideCachedNotice,
  skeleton,
  empty,
  header,
  footer,
  ...list
}: PagedListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const loadNextPage = useNextPageLoader(query);
  const padding = {
    paddingHorizontal: sizes.gutter,
    paddingBottom: spacing.xxl + useBottomInset(),
  };
  const hasData = getDisplayableData(query) !== undefined;

  if (!hasData || items.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.placeholder, padding]}
      >
        {!hideCachedNotice && <CachedNotice query={query} zone={zone} />}
        {header}
        {hasData ? empty : <QueryPlaceholder query={query} skeleton={skeleton} />}
        {hasData && footer}
      </ScrollView>
    );
  }
  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={item => item.id}
      refreshControl={refreshControl}
      contentContainerStyle={padding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        // The empty last child turns the gap into a bottom margin only when there is content.
        <View style={styles.header}>
          {!hideCachedNotice && <CachedNotice query={query} updatedAt={updatedAt} zone={zone} />}
          {header}
          <View />
        </View>
      }
      ListFooterComponent={
        <>
          <NextPageStatus pagination={query} />
          {footer}
        </>
      }
      onEndReached={loadNextPage}
    />
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

export function NextPageStatus({ pagination }: { pagination: Partial<Pagination> }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (pagination.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.secondary}
        style={styles.footer}
      />
    );
  }
  if (!pagination.isFetchNextPageError) return null;
  return (
    <View style={styles.footer}>
      <Notice
        message={t('components.loadMoreFailed')}
        action={{ label: t('common.retry'), onPress: () => void pagination.fetchNextPage?.() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, gap: sizes.cardGap },
  header: { gap: sizes.cardGap },
  separator: { height: sizes.cardGap },
  footer: { marginTop: spacing.lg },
});
