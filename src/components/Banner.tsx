import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { spacing, type Tone } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

// Hexadecimal alpha suffix: 30 %.
const BORDER_ALPHA = '4D';

interface BannerProps {
  title: string;
  message?: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

/** A tinted card for something that needs attention. For one line, use `Notice`. */
export function Banner({ title, message, icon, tone, onPress }: BannerProps) {
  const { colors, tints } = useTheme();
  return (
    <Card
      accessible
      onPress={onPress}
      style={[
        styles.banner,
        { backgroundColor: tints[tone], borderColor: colors[tone] + BORDER_ALPHA },
      ]}
    >
      <IconSquare icon={icon} tone={tone} isOnTint />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="caption" color="secondary">
            {message}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" size={12} color="secondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
