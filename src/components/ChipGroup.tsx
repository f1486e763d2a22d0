import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/tokens';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label?: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single-choice row of chips that scrolls through the screen's gutters. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
