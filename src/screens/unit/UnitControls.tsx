import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonVariant } from '../../components/Button';
import { spacing } from '../../theme/tokens';
import { ACTION_ICONS } from './commandDisplay';
import type { UnitAction } from './controlRules';

interface UnitControlsProps {
  isEnabled: (action: UnitAction) => boolean;
  onSelect: (action: UnitAction) => void;
}

export function UnitControls({ isEnabled, onSelect }: UnitControlsProps) {
  const { t } = useTranslation();
  const renderButton = (action: UnitAction, variant: ButtonVariant) => (
    <Button
      variant={variant}
      icon={ACTION_ICONS[action]}
      label={t(`unit.actions.${action}`)}
      disabled={!isEnabled(action)}
      onPress={() => onSelect(action)}
      style={action !== 'set_output' && styles.half}
    />
  );
  return (
    <>
      <View style={styles.row}>
        {renderButton('start', 'primary')}
        {renderButton('stop', 'stop')}
      </View>
      {renderButton('set_output', 'secondary')}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  half: { flex: 1 },
});
