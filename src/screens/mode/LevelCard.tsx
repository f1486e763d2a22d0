import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModeRequest } from '../../api/modes';
import type { Station } from '../../api/types';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { SIGNED_KEYBOARD } from '../../components/keyboardTypes';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { formatQuantity } from '../../format/quantities';
import { spacing } from '../../theme/tokens';
import { LevelCurve } from './LevelCurve';
import { LEVEL_FIELDS } from './modeSchema';
import type { ModeFormState } from './useModeForm';

interface LevelCardProps {
  form: ModeFormState;
  station: Station;
  /** Null while the form is invalid. */
  request: ModeRequest | null;
}

export function LevelCard({ form, station, request }: LevelCardProps) {
  const { t } = useTranslation();
  const { levelM, levelMin, levelMax } = station;
  return (
    <Card>
      <View style={styles.header}>
        <SectionLabel>{t('mode.levels.title')}</SectionLabel>
        <Text variant="caption" color="water">
          {t('mode.levels.now', { level: formatQuantity('level', levelM) })}
        </Text>
      </View>
      <LevelCurve
        station={station}
        levels={request && (request.levelSettings ?? station.levelSettings)}
      />
      <View style={styles.fields}>
        {LEVEL_FIELDS.map(name => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`mode.levels.${name}`)}
            unit="m"
            keyboardType={levelMin < 0 ? SIGNED_KEYBOARD : 'decimal-pad'}
            containerStyle={styles.field}
          />
        ))}
      </View>
      <Text variant="caption" color="secondary">
        {t('mode.levels.hint', {
          minimum: formatQuantity('level', levelMin),
          maximum: formatQuantity('level', levelMax),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexBasis: '40%', flexGrow: 1 },
});
