import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WorkOrder } from '../../api/orderCache';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

const STEPS = ['assigned', 'en_route', 'on_site', 'completed'] as const;
const MARKER_SIZE = 24;

/** Renders nothing for a cancelled order. */
export function OrderSteps({ status }: { status: WorkOrder['status'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (status === 'cancelled') return null;
  const currentIndex = STEPS.indexOf(status);
  return (
    <Card
      accessible
      role="img"
      aria-label={t('orders.progress', { status: t(`orders.statuses.${status}`) })}
      style={styles.card}
    >
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.track}>
            <View
              style={[
                styles.line,
                index <= currentIndex && styles.reached,
                index === 0 && styles.hidden,
              ]}
            />
            <View style={[styles.marker, index <= currentIndex && styles.reached]}>
              {index <= currentIndex && <Icon name="check" size={11} color="onBrand" />}
            </View>
            <View
              style={[
                styles.line,
                index < currentIndex && styles.reached,
                step === 'completed' && styles.hidden,
              ]}
            />
          </View>
          <Text
            align="center"
            variant={index === currentIndex ? 'captionStrong' : 'caption'}
            color={index === currentIndex ? 'primary' : 'secondary'}
          >
            {t(step === 'completed' ? 'orders.lastStep' : `orders.statuses.${step}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs },
  // With large text, a long label takes width from its neighbours instead of breaking.
  step: { flexGrow: 1, minWidth: '24%', gap: 6 },
  track: { flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.track },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.track,
  },
  reached: { backgroundColor: colors.brand },
  hidden: { opacity: 0 },
}));
