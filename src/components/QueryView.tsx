import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, getProblem } from '../api/errors';
import { formatDateTime, getDeviceZone, type Instant, type Zone } from '../format/times';
import { useConnectionStore } from '../store/connection';
import { useServerClock } from '../store/serverClock';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { SkeletonGroup } from './SkeletonGroup';

/** The part of a React Query result, plain or infinite, that decides what a screen shows. */
export type QueryState<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
  refetch: () => Promise<unknown>;
};

export interface CachedNoticeProps {
  query: QueryState<unknown>;
  /** The time of the data when live updates make it newer than the last fetch. */
  updatedAt?: Instant | null;
  /** The station's zone on a station's screen. The default is the phone's. */
  zone?: Zone;
}

interface QueryViewProps<Data> extends CachedNoticeProps {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** For a screen that has a `SyncNotice`. */
  hideCachedNotice?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the skeleton, the error with Retry, or the data under a notice when it is only cached. */
export function QueryView<Data>({
  query,
  skeleton,
  hideCachedNotice,
  children,
  ...notice
}: QueryViewProps<Data>) {
  const data = getDisplayableData(query);
  if (data === undefined) return <QueryPlaceholder query={query} skeleton={skeleton} />;
  return (
    <>
      {!hideCachedNotice && <CachedNotice query={query} {...notice} />}
      {children(data)}
    </>
  );
}

/** The query's data, unless the server has since said that it is deleted or no longer readable. */
export function getDisplayableData<Data>(query: QueryState<Data>): Data | undefined {
  return query.error && getProblem(query.error)?.status === 404 ? undefined : query.data;
}

export function QueryPlaceholder({ query, skeleton }: Omit<QueryViewProps<unknown>, 'children'>) {
  const retry = () => void query.refetch();
  if (query.error) return <ErrorState message={describeError(query.error)} onRetry={retry} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/** The formatted time of the data that is shown, or null while it is current or absent. */
export function useCachedTime({ query, updatedAt, zone }: CachedNoticeProps): string | null {
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  return useServerClock(now =>
    (isOffline || query.error) && getDisplayableData(query) !== undefined
      ? formatDateTime(updatedAt ?? query.dataUpdatedAt, zone ?? getDeviceZone(), now)
      : null,
  );
}

/** Renders nothing while the data is current. */
export function CachedNotice({ query, updatedAt, zone }: CachedNoticeProps) {
  const { t } = useTranslation();
  const isOffline = useConnectionStore(state => state.status === 'disconnected');
  const time = useCachedTime({ query, updatedAt, zone });
  if (time === null) return null;
  if (isOffline) return <Notice icon="wifi" message={t('components.cachedOffline', { time })} />;
  return (
    <Notice
      message={t('components.cachedAfterError', { time })}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
