import { memo } from 'react';
import { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { typography } from '../../theme/tokens';
import { DAM_BASE_WIDTH, RESERVOIR_WIDTH } from './plantLayout';

const MAXIMUM_Y = 8;
const MINIMUM_OFFSET = 10;
const WAVE_LENGTH = RESERVOIR_WIDTH / 4;
/** The water depth from which the level text fits under the surface. */
const TEXT_DEPTH = 46;

interface ReservoirProps {
  height: number;
  /** 0 at the minimum level and 1 at the maximum. */
  fraction: number | null;
  levelText: string;
  isLive: boolean;
}

/** The water between its two limit lines, and the dam. */
export const Reservoir = memo(function Reservoir({
  height,
  fraction,
  levelText,
  isLive,
}: ReservoirProps) {
  const { colors } = useTheme();
  const minimumY = height - MINIMUM_OFFSET;
  const surfaceY = Math.min(
    height - 3,
    Math.max(3, minimumY - (fraction ?? 0) * (minimumY - MAXIMUM_Y)),
  );
  const surface = `M0 ${surfaceY}q${WAVE_LENGTH / 2} -4 ${WAVE_LENGTH} 0${`t${WAVE_LENGTH} 0`.repeat(3)}`;
  const waterColor = isLive ? colors.water : colors.tertiary;
  const isOutsideLimits = fraction !== null && (fraction < 0 || fraction > 1);
  const liveTextColor = isOutsideLimits ? colors.critical : colors.primary;
  return (
    <G>
      {fraction !== null && (
        <>
          <Path d={`${surface}V${height}H0Z`} fill={waterColor} opacity={0.22} />
          <Path d={surface} fill="none" stroke={waterColor} strokeWidth={2} />
        </>
      )}
      {[MAXIMUM_Y, minimumY].map(y => (
        <Line
          key={y}
          x1={0}
          x2={RESERVOIR_WIDTH}
          y1={y}
          y2={y}
          stroke={isLive ? colors.warning : colors.tertiary}
          strokeDasharray="3 4"
        />
      ))}
      <Path
        d={`M${RESERVOIR_WIDTH} 0h9L${RESERVOIR_WIDTH + DAM_BASE_WIDTH} ${height}H${RESERVOIR_WIDTH}Z`}
        fill={colors.dam}
      />
      <SvgText
        x={RESERVOIR_WIDTH / 2}
        y={height - surfaceY >= TEXT_DEPTH ? surfaceY + 26 : surfaceY - 14}
        textAnchor="middle"
        fill={isLive ? liveTextColor : colors.secondary}
        fontFamily={typography.bodyStrong.fontFamily}
        fontSize={typography.bodyStrong.fontSize}
      >
        {levelText}
      </SvgText>
    </G>
  );
});
