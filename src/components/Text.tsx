import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { insertNoBreakSpaces } from '../format/lineBreaks';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, typography, type ColorName, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

function formatChildren(children: ReactNode): ReactNode {
  if (typeof children === 'string') return insertNoBreakSpaces(children);
  return Array.isArray(children) ? children.map(formatChildren) : children;
}

/** Memoized, because a live update changes few of a screen's texts. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'primary',
  align,
  style,
  children,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, includeFontPadding: false },
        style,
      ]}
      {...props}
    >
      {/* Text that can be copied stays as it was typed. */}
      {props.selectable ? children : formatChildren(children)}
    </NativeText>
  );
});
