import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeError, getProblem } from '../../api/errors';
import { useNewsItem, useWithdrawNews, type NewsItem } from '../../api/news';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatDateTime, getDeviceZone } from '../../format/times';
import type { StackScreenProps } from '../../navigation/routes';
import { useServerClock } from '../../store/serverClock';
import { radii, spacing } from '../../theme/tokens';
import { splitParagraphs } from './splitParagraphs';
import { useByline } from './useByline';

export function NewsDetailScreen({ navigation, route }: StackScreenProps<'NewsDetail'>) {
  const { t } = useTranslation();
  const { newsId } = route.params;
  const query = useNewsItem(newsId);
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useWithdrawNews(newsId, () => {
    setIsConfirming(false);
    showToast(t('news.withdraw.done'));
    if (navigation.isFocused()) navigation.goBack();
  });
  const isUnavailable = getProblem(query.error)?.status === 404;
  const canEdit = query.data?.canEdit && !isUnavailable;
  const openEditor = () => navigation.navigate('NewsEditor', { newsId });
  return (
    <Screen
      title={t('news.article')}
      onBack={navigation.goBack}
      onRefresh={query.refetch}
      action={canEdit && <IconButton icon="pen" label={t('common.edit')} onPress={openEditor} />}
    >
      {isUnavailable ? (
        <EmptyState
          icon="newspaper"
          tone="neutral"
          title={t('news.unavailable.title')}
          message={t('news.unavailable.message')}
          action={{
            label: t('news.unavailable.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'News' }),
          }}
        />
      ) : (
        <QueryView query={query} skeleton={<ArticleSkeleton />}>
          {item => <Article item={item} />}
        </QueryView>
      )}
      {canEdit && (
        <Button
          variant="destructive"
          label={t('news.withdraw.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmationSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        onHidden={withdrawal.reset}
        title={t('news.withdraw.title')}
        subtitle={query.data?.title}
        message={t('news.withdraw.message')}
        confirmLabel={t('news.withdraw.confirm')}
        onConfirm={() => withdrawal.mutate()}
        loading={withdrawal.isPending}
        error={withdrawal.error ? describeError(withdrawal.error) : undefined}
        destructive
      />
    </Screen>
  );
}

function Article({ item }: { item: NewsItem }) {
  const { t } = useTranslation();
  const byline = useByline(item);
  const editedTime = useServerClock(
    now => item.editedAt && formatDateTime(item.editedAt, getDeviceZone(), now),
  );
  return (
    <View style={styles.article}>
      <Text selectable role="heading" variant="largeTitle">
        {item.title}
      </Text>
      <Text variant="captionStrong" color="success">
        {byline}
      </Text>
      {editedTime ? <Badge icon="pen" label={t('news.edited', { time: editedTime })} /> : null}
      <View style={styles.body}>
        {splitParagraphs(item.body).map((paragraph, index) => (
          <Text key={index} selectable variant="bodyLarge">
            {paragraph}
          </Text>
        ))}
      </View>
    </View>
  );
}

function ArticleSkeleton() {
  return (
    <>
      <Skeleton height={64} radius={radii.icon} />
      <Skeleton height={16} width="50%" />
      <Skeleton height={280} radius={radii.icon} />
    </>
  );
}

const styles = StyleSheet.create({
  article: { gap: spacing.sm, padding: spacing.xs, paddingBottom: spacing.lg },
  body: { marginTop: spacing.md, gap: spacing.md },
});
