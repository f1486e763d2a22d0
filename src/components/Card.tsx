import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { radii, spacing } from '../theme/tokens';
import { PressableScale } from './PressableScale';

interface CardProps extends ViewProps {
  /** Makes the whole card one button; give it an `aria-label` with units written out. */
  onPress?: () => void;
}

export function Card({ onPress, style, children, ...props }: CardProps) {
  const styles = useStyles();
  if (onPress) {
    return (
      <PressableScale onPress={() => onPress()} style={[styles.card, style]} {...props}>
        {children}
      </PressableScale>
    );
  }
  return (
    <View style={[styles.card, style]} {...props}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
