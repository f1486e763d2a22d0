import { View } from 'react-native';
import { Field } from '../../components/Field';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, sizes } from '../../theme/tokens';
import { ALL_DAYS, formatDays, formatWeekday } from './scheduleDisplay';

const CIRCLE_SIZE = 42;

interface DayPickerProps {
  label: string;
  days: number[];
  onChange: (days: number[]) => void;
  error?: string;
}

export function DayPicker({ label, days, onChange, error }: DayPickerProps) {
  const styles = useStyles();
  const toggleDay = (toggledDay: number) =>
    onChange(ALL_DAYS.filter(day => days.includes(day) !== (day === toggledDay)));
  return (
    <Field label={label} error={error} hint={formatDays(days)}>
      <View style={styles.row}>
        {ALL_DAYS.map(day => {
          const isSelected = days.includes(day);
          return (
            <PressableScale
              key={day}
              role="checkbox"
              aria-label={formatWeekday(day, 'weekday')}
              aria-checked={isSelected}
              onPress={() => toggleDay(day)}
              style={styles.target}
            >
              <View style={[styles.circle, isSelected && styles.selected]}>
                <Text variant="bodyStrong" color={isSelected ? 'onBrand' : 'secondary'}>
                  {formatWeekday(day, 'weekdayNarrow')}
                </Text>
              </View>
            </PressableScale>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  target: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
