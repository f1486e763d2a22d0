import { memo } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { typography, type ColorName } from '../../theme/tokens';

interface ChartLabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  /** Masks the lines behind a label that lies inside the plot. */
  outlined?: boolean;
  children: string;
}

export const ChartLabel = memo(function ChartLabel({
  x,
  y,
  anchor = 'middle',
  color = 'secondary',
  outlined,
  children,
}: ChartLabelProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.label;
  const textProps = { x, y, textAnchor: anchor, fontFamily, fontSize };
  return (
    <>
      {outlined && (
        <SvgText {...textProps} stroke={colors.card} strokeWidth={4} strokeLinejoin="round">
          {children}
        </SvgText>
      )}
      <SvgText {...textProps} fill={colors[color]}>
        {children}
      </SvgText>
    </>
  );
});
