import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../Text';

interface ChartTooltipProps {
  /** The selected position as a fraction of the chart's width. */
  position: number;
  lines: readonly string[];
}

export function ChartTooltip({ position, lines }: ChartTooltipProps) {
  const styles = useStyles();
  // The spacers share the free width, which keeps the tooltip over the position and inside the chart.
  return (
    <View style={styles.row}>
      <View style={{ flexGrow: position }} />
      <View style={styles.tooltip}>
        <Text variant="captionStrong" color="onInverse">
          {lines.join('\n')}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { position: 'absolute', top: -spacing.sm, left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.icon,
    backgroundColor: colors.inverse,
  },
}));
