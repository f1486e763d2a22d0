import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { History, HistoryMetric } from '../../api/history';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Readout } from '../../components/Readout';
import { SectionLabel } from '../../components/SectionLabel';
import { SummaryCard } from '../../components/SummaryCard';
import { Text } from '../../components/Text';
import { METRICS } from '../../events/metrics';
import { formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { sizes, spacing, typography } from '../../theme/tokens';
import { describeChange } from './historyDisplay';

interface PeriodSummaryProps {
  title: string;
  metric: HistoryMetric;
  /** Undefined until it has loaded. The period can be changed meanwhile. */
  history: History | undefined;
  isLatest: boolean;
  onStep: (step: 1 | -1) => void;
}

export function PeriodSummary({ title, metric, history, isLatest, onStep }: PeriodSummaryProps) {
  const { t } = useTranslation();
  const { kind } = METRICS[metric];
  const value = history?.series.value;
  const headline = t(`history.headlines.${metric}`);
  const change = history && describeChange(history);
  return (
    <SummaryCard style={styles.card}>
      <View style={styles.navigation}>
        <StepButton side="left" label={t('history.previous')} onPress={() => onStep(-1)} />
        <Text
          role="heading"
          variant="bodyStrong"
          color="onSummary"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
        <StepButton
          side="right"
          label={t('history.next')}
          disabled={isLatest}
          onPress={() => onStep(1)}
        />
      </View>
      <View accessible aria-label={`${headline}: ${formatSpokenQuantity(kind, value)}`}>
        <SectionLabel color="onSummarySecondary">{headline}</SectionLabel>
        <Readout
          isStatic
          size="large"
          color="onSummary"
          unitColor="onSummarySecondary"
          {...formatQuantityParts(kind, value)}
        />
      </View>
      <View accessible={value != null} style={styles.change}>
        {value != null && !change && (
          <Text variant="caption" color="onSummarySecondary">
            {t('history.change.none')}
          </Text>
        )}
        {change && (
          <>
            <Icon name={change.icon} size={12} color="onSummary" />
            <Text variant="captionStrong" color="onSummary">
              {change.amount}
            </Text>
            <Text variant="caption" color="onSummarySecondary">
              {change.reference}
            </Text>
          </>
        )}
      </View>
    </SummaryCard>
  );
}

interface StepButtonProps {
  side: 'left' | 'right';
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function StepButton({ side, label, disabled, onPress }: StepButtonProps) {
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.step, disabled && styles.disabled]}
    >
      <Icon name={`chevron-${side}`} size={14} color="onSummary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.lg },
  navigation: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.md,
  },
  title: { flex: 1 },
  step: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
  // The height is reserved, so that the chart stays put while a period loads.
  change: {
    minHeight: typography.caption.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
});
