import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GenerationMode } from '../../api/modes';
import type { Station } from '../../api/types';
import { OptionCard } from '../../components/OptionCard';
import { sizes } from '../../theme/tokens';
import { findUnavailableReason, MODE_ICONS } from './modeDisplay';

const MODES: GenerationMode[] = ['manual', 'auto_level', 'coordinated', 'storage_priority'];

interface ModeCardsProps {
  station: Station;
  selectedMode: GenerationMode;
  onSelect: (mode: GenerationMode) => void;
}

export function ModeCards({ station, selectedMode, onSelect }: ModeCardsProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('mode.title')} style={styles.grid}>
      {MODES.map(mode => {
        const unavailableReason = findUnavailableReason(mode, station);
        return (
          <OptionCard
            key={mode}
            layout="tile"
            icon={MODE_ICONS[mode]}
            title={t(`mode.names.${mode}`)}
            description={unavailableReason ?? t(`mode.descriptions.${mode}`)}
            selected={mode === selectedMode}
            disabled={unavailableReason !== undefined}
            onPress={() => onSelect(mode)}
            style={styles.card}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: sizes.cardGap },
  card: { flexBasis: '40%', flexGrow: 1 },
});
