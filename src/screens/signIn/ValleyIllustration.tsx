import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

const WIDTH = 360;
const HEIGHT = 132;

const FAR_RIDGE = 'M0 44 34 16l28 22L104 4l46 40 30-18 52 44 40-26 36 20 26-12 26 16v64H0z';
const NEAR_RIDGE = 'M0 62q40-22 84-10t96 26q44 16 92 10t88-8v52H0z';
const RESERVOIR = `M0 68q9-5 18 0${'t18 0'.repeat(7)}v64H0z`;
const RIPPLES = 'M20 88q6-4 12 0t12 0t12 0M76 102q6-4 12 0t12 0t12 0M30 116q6-4 12 0t12 0';
const DAM = 'M141 52h17v10l32 70h-49z';
const HEADRACE = 'M144 88h12q8 0 14 6l10 10q6 6 14 6h20';
const POWERHOUSE = 'M204 132V94l25-13 25 13v38z';
const TAILWATER = `M254 121q9-4 18 0${'t18 0'.repeat(5)}v11H254z`;
const RUNNER_BLADE = 'M229 109q-2-8 5-9';
const PYLON = 'M298 112l11-70 11 70M297 56h24M294 68h30M305 68l11 20-18 24M313 68l-11 20 18 24';
const POWER_LINES = 'M242 88q30 0 52-20M324 68q18 8 36 4M321 56q20 8 39 4';

/** A reservoir, its dam and headrace, the powerhouse and the line to the grid. */
export function ValleyIllustration() {
  const { colors, gradients } = useTheme();
  const { onSummary, onSummarySecondary, summaryAccent } = colors;
  const [, shadow] = gradients.brand;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={FAR_RIDGE} fill={onSummary} opacity={0.07} />
        <Path d={NEAR_RIDGE} fill={onSummary} opacity={0.06} />
        <Path d={RESERVOIR + TAILWATER} fill={summaryAccent} opacity={0.4} />
        <Path d={DAM} fill={onSummarySecondary} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={RIPPLES} stroke={onSummary} strokeWidth={1.5} opacity={0.45} />
          <Path d={PYLON} stroke={onSummarySecondary} strokeWidth={1.5} />
          <Path d={POWER_LINES} stroke={summaryAccent} strokeWidth={1.5} strokeDasharray="3 4" />
          <Path d={HEADRACE} stroke={shadow} strokeWidth={9} />
          <Path d={HEADRACE} stroke={summaryAccent} strokeWidth={3} strokeDasharray="5 6" />
          <Path d={POWERHOUSE} fill={onSummarySecondary} />
          <Circle cx={229} cy={109} r={15} fill={shadow} />
          {[0, 72, 144, 216, 288].map(angle => (
            <Path
              key={angle}
              d={RUNNER_BLADE}
              transform={`rotate(${angle} 229 109)`}
              stroke={summaryAccent}
              strokeWidth={2.5}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
