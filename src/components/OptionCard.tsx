import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface OptionCardProps {
  title: string;
  description?: string;
  icon: IconName;
  selected: boolean;
  onPress: () => void;
  /** `row` spans the screen; `tile` sits in a two-column grid. */
  layout?: 'row' | 'tile';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One choice of a radio group. */
export function OptionCard({
  title,
  description,
  icon,
  selected,
  onPress,
  layout = 'row',
  disabled,
  style,
}: OptionCardProps) {
  const styles = useStyles();
  const isRow = layout === 'row';
  return (
    <PressableScale
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={style}
    >
      <Card style={[styles.card, isRow && styles.row, selected && styles.selected]}>
        <IconSquare icon={icon} tone={selected ? 'success' : 'neutral'} />
        <View style={[styles.text, isRow && styles.rowText]}>
          <Text variant="bodyStrong" color={disabled ? 'tertiary' : 'primary'}>
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          ) : null}
        </View>
        <View style={isRow ? styles.rowCheck : styles.tileCheck}>
          {selected && <Icon name="circle-check" size={18} color="success" />}
        </View>
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: 14, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: { padding: 13, borderWidth: 2, borderColor: colors.brand },
  text: { gap: 2 },
  rowText: { flex: 1 },
  rowCheck: { width: 18 },
  tileCheck: { position: 'absolute', top: spacing.xl, right: 14 },
}));
