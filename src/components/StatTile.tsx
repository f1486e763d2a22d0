import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { Readout, type ReadoutProps } from './Readout';
import { Text } from './Text';

const MIN_LENGTH = 7;
const MAX_LENGTH = 11;
/** At normal text size, more than the mean width of a readout's characters. */
const CHARACTER_WIDTH = 8;

interface StatTileProps extends Pick<ReadoutProps, 'value' | 'unit' | 'color'> {
  label: string;
  /** With large text, moves the tile to the next row instead of wrapping its unit. */
  fitsContent?: boolean;
}

export const StatTile = memo(function StatTile({ label, fitsContent, ...readout }: StatTileProps) {
  const styles = useStyles();
  // Sized by character count, not by measured width, so that a live value does not move the tiles.
  const readoutLength = [readout.value, readout.unit].filter(Boolean).join(' ').length;
  const flex = Math.min(Math.max(MIN_LENGTH, label.length, readoutLength), MAX_LENGTH);
  return (
    <View accessible style={[styles.tile, fitsContent ? { flexGrow: flex } : { flex }]}>
      {/* A single word shrinks to fit instead of breaking. */}
      <Text
        variant="caption"
        color="secondary"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <View style={fitsContent && { minWidth: flex * CHARACTER_WIDTH }}>
        <Readout size="small" {...readout} />
      </View>
    </View>
  );
});

/** Lays out two or three `StatTile`s side by side. */
export function StatRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    gap: 2,
    padding: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
}));
