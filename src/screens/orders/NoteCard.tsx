import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { spacing, type Tone } from '../../theme/tokens';

interface NoteCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  onPress?: () => void;
  /** Shown below, at the card's full width. */
  children?: ReactNode;
}

export function NoteCard({ icon, tone, title, text, onPress, children }: NoteCardProps) {
  return (
    <Card onPress={onPress}>
      <View style={styles.row}>
        <IconSquare icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {text ? <Text color="secondary">{text}</Text> : null}
        </View>
        {onPress && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={12} color="tertiary" />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  chevron: { justifyContent: 'center' },
});
