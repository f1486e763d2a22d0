import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { spacing, type Tone } from '../../theme/tokens';

interface CardHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  message?: string;
}

/** Unlike `ListRow`, it truncates, because `message` can quote a note of 4,000 characters. */
export function CardHeading({ icon, tone, title, subtitle, message }: CardHeadingProps) {
  return (
    <View style={styles.row}>
      <IconSquare icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
        {message ? (
          <Text color="secondary" numberOfLines={2}>
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
});
