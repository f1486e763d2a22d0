import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { History } from '../../api/history';
import { Chip } from '../../components/Chip';
import { sizes, spacing } from '../../theme/tokens';
import { formatUnitName } from './historyDisplay';

interface UnitChipsProps {
  units: History['availableUnits'];
  /** Empty means all units. */
  unitIds: string[];
  onChange: (unitIds: string[]) => void;
}

/** Compared by value, because each response repeats the same units. */
const arePropsEqual = (previous: UnitChipsProps, next: UnitChipsProps) =>
  replaceEqualDeep(previous, next) === previous;

export const UnitChips = memo(function UnitChips({ units, unitIds, onChange }: UnitChipsProps) {
  const { t } = useTranslation();
  const toggleUnit = (unitId: string) => {
    const nextIds = unitIds.includes(unitId)
      ? unitIds.filter(id => id !== unitId)
      : [...unitIds, unitId].sort();
    onChange(units.every(({ id }) => nextIds.includes(id)) ? [] : nextIds);
  };
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('history.units')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Chip
        role="checkbox"
        label={t('history.allUnits')}
        selected={unitIds.length === 0}
        onPress={() => onChange([])}
      />
      {units.map(unit => (
        <Chip
          key={unit.id}
          role="checkbox"
          label={formatUnitName(unit)}
          selected={unitIds.includes(unit.id)}
          onPress={() => toggleUnit(unit.id)}
        />
      ))}
    </ScrollView>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -sizes.gutter },
  content: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
