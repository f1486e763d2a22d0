import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import type { Schemas, Station } from '../../api/types';
import { ChartLabel } from '../../components/charts/ChartLabel';
import { createLinearScale } from '../../components/charts/scales';
import { useLayoutWidth } from '../../components/useLayoutWidth';
import { useTheme } from '../../theme/ThemeProvider';

const HEIGHT = 84;
const FULL_OUTPUT_Y = 20;
const ZERO_OUTPUT_Y = 64;
/** Leaves room for the label of a level that lies on a limit. */
const SIDE_MARGIN = 16;

interface LevelCurveProps {
  station: Station;
  /** Null while the typed levels are invalid. */
  levels: Schemas['LevelSettings'] | null;
}

/** Output against water level, with the present level marked. The fields beside it give the values. */
export function LevelCurve({ station: { levelM, levelMin, levelMax }, levels }: LevelCurveProps) {
  const { colors } = useTheme();
  const { width, onLayout } = useLayoutWidth();
  const [left, right] = [SIDE_MARGIN, width - SIDE_MARGIN];
  const scaleX = createLinearScale([levelMin, levelMax], [left, right]);
  const levelX = levelM === null ? null : Math.min(right, Math.max(left, scaleX(levelM)));
  return (
    <View aria-hidden style={styles.frame} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Path d={`M${left} ${ZERO_OUTPUT_Y}H${right}`} stroke={colors.track} strokeWidth={2} />
          {levelX !== null && (
            <Line
              x1={levelX}
              x2={levelX}
              y1={0}
              y2={ZERO_OUTPUT_Y}
              stroke={colors.water}
              strokeWidth={1.5}
              strokeDasharray="3 3"
            />
          )}
          {levels && <OutputRamp levels={levels} scaleX={scaleX} right={right} />}
        </Svg>
      )}
    </View>
  );
}

interface OutputRampProps {
  levels: Schemas['LevelSettings'];
  scaleX: (levelM: number) => number;
  right: number;
}

function OutputRamp({
  levels: { stopLevelM, startLevelM, fullLevelM },
  scaleX,
  right,
}: OutputRampProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scaleY = createLinearScale([stopLevelM, fullLevelM], [ZERO_OUTPUT_Y, FULL_OUTPUT_Y]);
  const ramp = `M${scaleX(stopLevelM)} ${ZERO_OUTPUT_Y}L${scaleX(fullLevelM)} ${FULL_OUTPUT_Y}H${right}`;
  // The start level may equal the full level, so their labels lie on opposite sides of the line.
  const markers = [
    { name: 'stop', levelM: stopLevelM, labelOffset: 18 },
    { name: 'start', levelM: startLevelM, labelOffset: -10 },
    { name: 'full', levelM: fullLevelM, labelOffset: 18 },
  ] as const;
  return (
    <>
      <Path d={`${ramp}V${ZERO_OUTPUT_Y}Z`} fill={colors.brand} opacity={0.12} />
      <Path d={ramp} fill="none" stroke={colors.brand} strokeWidth={2.5} strokeLinejoin="round" />
      {markers.map(({ name, levelM, labelOffset }) => (
        <G key={name}>
          <Circle cx={scaleX(levelM)} cy={scaleY(levelM)} r={4.5} fill={colors.success} />
          <ChartLabel x={scaleX(levelM)} y={scaleY(levelM) + labelOffset}>
            {t(`mode.levels.curve.${name}`)}
          </ChartLabel>
        </G>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
