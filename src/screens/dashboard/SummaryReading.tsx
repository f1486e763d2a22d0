import { StyleSheet, View } from 'react-native';
import { Readout, type ReadoutProps } from '../../components/Readout';
import { Text } from '../../components/Text';
import { formatQuantityParts, formatSpokenQuantity } from '../../format/quantities';

interface SummaryReadingProps extends Pick<ReadoutProps, 'color' | 'unitColor'> {
  label: string;
  quantity: 'power' | 'level';
  value: number | null;
}

/** A labelled live value. Its width is fixed, so a changing value never moves its neighbour. */
export function SummaryReading({ label, quantity, value, ...colors }: SummaryReadingProps) {
  return (
    <View
      accessible
      aria-label={`${label}: ${formatSpokenQuantity(quantity, value)}`}
      style={styles.reading}
    >
      <Text variant="caption" color={colors.unitColor}>
        {label}
      </Text>
      <Readout {...colors} {...formatQuantityParts(quantity, value)} />
    </View>
  );
}

const styles = StyleSheet.create({ reading: { flex: 1, justifyContent: 'space-between' } });
