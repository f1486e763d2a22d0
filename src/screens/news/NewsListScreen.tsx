import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { invalidateNewsList, useNews } from '../../api/news';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { TabScreenProps } from '../../navigation/routes';
import { useAuthenticationStore } from '../../store/authentication';
import { radii } from '../../theme/tokens';
import { NewsCard } from './NewsCard';

export function NewsListScreen({ navigation }: TabScreenProps<'News'>) {
  const { t } = useTranslation();
  const canPublish = useAuthenticationStore(
    ({ user }) => user?.role === 'dispatcher' && user.orgId !== null,
  );
  const query = useNews();
  // A station that was added or deleted on another tab changes the publishers.
  useFocusEffect(invalidateNewsList);
  const writeAction = {
    icon: 'pen',
    label: t('news.write'),
    onPress: () => navigation.navigate('NewsEditor'),
  } as const;
  // The empty state has its own button.
  const hasHeaderAction = canPublish && query.data?.length !== 0;
  return (
    <Screen
      title={t('common.tabs.News')}
      action={hasHeaderAction && <IconButton {...writeAction} variant="primary" />}
      scroll={false}
    >
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item, index }) => <NewsCard item={item} isLatest={index === 0} />}
        getItemType={(_item, index) => (index === 0 ? 'latest' : 'earlier')}
        skeleton={
          <>
            <Skeleton height={200} radius={radii.sheet} />
            <Skeleton height={132} />
            <Skeleton height={132} />
          </>
        }
        empty={
          <EmptyState
            icon="newspaper"
            title={t('news.empty.title')}
            message={t(canPublish ? 'news.empty.publisher' : 'news.empty.reader')}
            action={canPublish ? writeAction : undefined}
          />
        }
      />
    </Screen>
  );
}
