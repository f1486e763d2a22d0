import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Chip } from './Chip';
import { Field } from './Field';

interface ChipFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled single choice whose chips wrap, so that every option is in view. */
export function ChipField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipFieldProps<Value>) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map(option => (
          <View key={option.value} style={styles.chip}>
            <Chip
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  chip: { maxWidth: '100%' },
});
