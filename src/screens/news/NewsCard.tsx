import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NewsItem } from '../../api/news';
import { Card } from '../../components/Card';
import { PressableScale } from '../../components/PressableScale';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { splitParagraphs } from './splitParagraphs';
import { useByline } from './useByline';

const EXCERPT_LENGTH = 300;

export function NewsCard({ item, isLatest }: { item: NewsItem; isLatest: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const byline = useByline(item);
  const [excerpt] = splitParagraphs(item.body.slice(0, EXCERPT_LENGTH));
  const button = {
    'aria-label': `${item.title}, ${byline}`,
    onPress: () => navigation.navigate('NewsDetail', { newsId: item.id }),
  };
  if (isLatest) {
    return (
      <PressableScale {...button}>
        <SummaryCard style={styles.card}>
          <SectionLabel color="onSummarySecondary">{t('news.latest')}</SectionLabel>
          <Text variant="readout" color="onSummary" numberOfLines={4}>
            {item.title}
          </Text>
          <Text color="onSummarySecondary" numberOfLines={3}>
            {excerpt}
          </Text>
          <Text variant="captionStrong" color="onSummary" numberOfLines={1} style={styles.byline}>
            {byline}
          </Text>
        </SummaryCard>
      </PressableScale>
    );
  }
  return (
    <Card {...button} style={styles.card}>
      <Text variant="heading" numberOfLines={3}>
        {item.title}
      </Text>
      <Text color="secondary" numberOfLines={2}>
        {excerpt}
      </Text>
      <Text variant="caption" color="tertiary" numberOfLines={1} style={styles.byline}>
        {byline}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 }, byline: { marginTop: spacing.xs } });
