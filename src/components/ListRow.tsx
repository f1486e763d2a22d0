import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type ColorName, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  titleColor?: ColorName;
  /** Short text at the end of the row, such as a setting's current value. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

/** A row without a background; put one or several in a `Card` or a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  titleColor,
  value,
  trailing,
  onPress,
  disabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconSquare icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={disabled ? 'tertiary' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-right" size={12} color="tertiary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale onPress={() => onPress()} disabled={disabled} style={styles.row}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  value: { maxWidth: '45%' },
});
