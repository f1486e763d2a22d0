import { memo } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { typography, type ColorName } from '../../theme/tokens';

interface ChartLabelProps {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  children: string;
}

export const ChartLabel = memo(function ChartLabel({
  x,
  y,
  anchor = 'middle',
  color = 'secondary',
  children,
}: ChartLabelProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.label;
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors[color]}
    >
      {children}
    </SvgText>
  );
});
