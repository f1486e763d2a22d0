import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { PressableScale } from '../../components/PressableScale';
import { Readout, type ReadoutProps } from '../../components/Readout';
import { Text } from '../../components/Text';
import { formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';
import { sizes } from '../../theme/tokens';

interface SummaryReadingProps extends Pick<ReadoutProps, 'color' | 'unitColor'> {
  label: string;
  quantity: 'power' | 'level';
  value: number | null;
  onPress?: () => void;
}

/** A labelled live value. Its width is fixed, so a changing value never moves its neighbour. */
export const SummaryReading = memo(function SummaryReading({
  label,
  quantity,
  value,
  onPress,
  ...colors
}: SummaryReadingProps) {
  const Container = onPress ? PressableScale : View;
  return (
    <Container
      accessible
      aria-label={`${label}: ${formatSpokenQuantity(quantity, value)}`}
      onPress={onPress}
      style={styles.reading}
    >
      <View style={styles.label}>
        <Text variant="caption" color={colors.unitColor}>
          {label}
        </Text>
        {onPress && <Icon name="chevron-right" size={9} color={colors.unitColor} />}
      </View>
      <Readout {...colors} {...formatQuantityParts(quantity, value)} />
    </Container>
  );
});

const styles = StyleSheet.create({
  reading: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'space-between' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
