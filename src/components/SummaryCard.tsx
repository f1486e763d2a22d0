import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { radii, spacing, type SummaryVariant } from '../theme/tokens';
import { GradientFill } from './GradientFill';

interface SummaryCardProps extends ViewProps {
  /** Secondary text is `onSummarySecondary`, `onSummaryCritical` or `onSummaryNeutral` to match. */
  variant?: SummaryVariant;
}

/** The gradient card, at most one per screen. Its main text colour is `onSummary`. */
export function SummaryCard({ variant = 'brand', style, children, ...props }: SummaryCardProps) {
  const [from, to] = useTheme().gradients[variant];
  return (
    <View style={[styles.card, { backgroundColor: to }, style]} {...props}>
      <GradientFill from={from} to={to} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.xs, borderRadius: radii.sheet, overflow: 'hidden' },
});
