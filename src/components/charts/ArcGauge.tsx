import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

const RADIUS = 112;
const STROKE_WIDTH = 14;
const CENTER = RADIUS + STROKE_WIDTH / 2;
const HEIGHT = CENTER + STROKE_WIDTH / 2;

function buildArcPath(fraction: number): string {
  const angle = Math.PI * Math.min(1, fraction);
  const end = `${CENTER - RADIUS * Math.cos(angle)} ${CENTER - RADIUS * Math.sin(angle)}`;
  return `M${CENTER - RADIUS} ${CENTER}A${RADIUS} ${RADIUS} 0 0 1 ${end}`;
}

interface ArcGaugeProps {
  /** From 0 to 1; `null` shows only the track. */
  fraction: number | null;
  color?: ColorName;
  /** The value, centred under the arc. */
  children?: ReactNode;
}

export function ArcGauge({ fraction, color = 'brand', children }: ArcGaugeProps) {
  const { colors } = useTheme();
  const stroke = { fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;
  return (
    <View style={styles.gauge}>
      <Svg aria-hidden width={CENTER * 2} height={HEIGHT}>
        <Path d={buildArcPath(1)} stroke={colors.track} {...stroke} />
        {fraction !== null && fraction > 0 && (
          <Path d={buildArcPath(fraction)} stroke={colors[color]} {...stroke} />
        )}
      </Svg>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignSelf: 'center' },
  value: { position: 'absolute', left: 24, right: 24, bottom: 0, alignItems: 'center' },
});
