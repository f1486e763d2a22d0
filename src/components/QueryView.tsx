import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, getProblem } from '../api/errors';
import { formatDateTime, getDeviceZone } from '../format/times';
import { useConnectionStore } from '../store/connection';
import { useServerClock } from '../store/serverClock';
import { sizes } from '../theme/tokens';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';

/** The part of a React Query result, plain or infinite, that decides what a screen shows. */
export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>;
};

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the skeleton, the error with Retry, or the data under a notice when it is only cached. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>) {
  const data = getDisplayableData(query);
  if (data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      <CachedNotice query={query} />
      {children(data)}
    </>
  );
}

/** The query's data, unless the server has since said that it is deleted or no longer readable. */
export function getDisplayableData<Data>(query: QueryState<Data>): Data | undefined {
  return query.error && getProblem(query.error)?.status === 404 ? undefined : query.data;
}

export function QueryPlaceholder({ query, skeleton }: Omit<QueryViewProps<unknown>, 'children'>) {
  const { t } = useTranslation();
  const retry = () => void query.refetch();
  if (query.error) return <ErrorState message={describeError(query.error)} onRetry={retry} />;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  );
}

/** Renders nothing while the data is current. */
export function CachedNotice({ query }: { query: QueryState<unknown> }) {
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  if (!isOffline && !query.error) return null;
  return <CachedNoticeContent query={query} isOffline={isOffline} />;
}

function CachedNoticeContent({
  query,
  isOffline,
}: {
  query: QueryState<unknown>;
  isOffline: boolean;
}) {
  const { t } = useTranslation();
  const zone = getDeviceZone();
  const time = useServerClock(now => formatDateTime(query.dataUpdatedAt, zone, now));
  if (isOffline) return <Notice icon="wifi" message={t('components.cachedOffline', { time })} />;
  return (
    <Notice
      message={t('components.cachedAfterError', { time })}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { gap: sizes.cardGap } });
