import { StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { SIGNED_KEYBOARD } from '../../components/keyboardTypes';
import { spacing } from '../../theme/tokens';
import type { StationFormValues } from './stationSchema';
import type { StationFormState } from './useStationForm';

interface NumberFieldProps {
  form: StationFormState;
  name: keyof StationFormValues;
  label: string;
  unit: string;
  hint?: string;
  signed?: boolean;
  /** Shares a `fieldStyles.row` with another field. */
  inRow?: boolean;
  onChangeText?: (text: string) => void;
}

export function NumberField({ form, signed, inRow, ...props }: NumberFieldProps) {
  return (
    <FormTextField
      control={form.control}
      keyboardType={signed ? SIGNED_KEYBOARD : 'decimal-pad'}
      autoCorrect={false}
      containerStyle={inRow && fieldStyles.column}
      {...props}
    />
  );
}

export const fieldStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
