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

export function ChartLabel({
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
      fill={colors[color]}
      fontFamily={fontFamily}
      fontSize={fontSize}
    >
      {children}
    </SvgText>
  );
}
