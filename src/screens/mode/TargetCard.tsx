import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Input } from '../../components/Input';
import { SectionLabel } from '../../components/SectionLabel';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useInputBoxStyles } from '../../components/useInputBoxStyles';
import { parseNumberInput } from '../../format/numberInput';
import { formatQuantity } from '../../format/quantities';
import { radii, spacing } from '../../theme/tokens';
import type { ModeFormState } from './useModeForm';

interface TargetCardProps {
  form: ModeFormState;
  mode: 'coordinated' | 'storage_priority';
  maxTargetKw: number;
}

export function TargetCard({ form, mode, maxTargetKw }: TargetCardProps) {
  const { t } = useTranslation();
  const boxStyles = useInputBoxStyles();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'targetKw' });
  const label = t(`mode.target.${mode}`);
  const maximum = t('mode.target.maximum', { power: formatQuantity('power', maxTargetKw) });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <SectionLabel>{label}</SectionLabel>
        <Text variant="caption" color="secondary">
          {maximum}
        </Text>
      </View>
      <View style={[boxStyles.box, styles.inputBox, error && boxStyles.invalid]}>
        <Input
          variant="value"
          ref={ref}
          aria-label={label}
          accessibilityHint={error?.message ?? maximum}
          value={value}
          onChangeText={onChange}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <Text color="secondary">kW</Text>
        <Icon name="pen" size={12} color="tertiary" />
      </View>
      {error && (
        <Text role="alert" aria-live="polite" variant="caption" color="critical">
          {error.message}
        </Text>
      )}
      <Slider
        label={t('mode.target.slider', { label })}
        value={Math.min(maxTargetKw, Math.max(0, parseNumberInput(value) ?? 0))}
        maximumValue={Math.max(1, maxTargetKw)}
        step={maxTargetKw % 5 === 0 ? 5 : 1}
        disabled={maxTargetKw === 0}
        onValueChange={targetKw => onChange(String(targetKw))}
      />
      {mode === 'storage_priority' && (
        <Text variant="caption" color="secondary" style={styles.hint}>
          {t('mode.target.storageHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  inputBox: { paddingHorizontal: spacing.lg, borderRadius: radii.tile },
  hint: { paddingBottom: spacing.sm },
});
