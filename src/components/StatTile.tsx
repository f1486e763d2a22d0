import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { Readout, type ReadoutProps } from './Readout';
import { Text } from './Text';

interface StatTileProps extends Pick<ReadoutProps, 'value' | 'unit' | 'color'> {
  label: string;
}

export function StatTile({ label, ...readout }: StatTileProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Readout size="small" {...readout} />
    </View>
  );
}

/** Lays out two or three `StatTile`s side by side. */
export function StatRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, gap: 2, padding: 10, borderRadius: radii.tile, backgroundColor: colors.muted },
}));
