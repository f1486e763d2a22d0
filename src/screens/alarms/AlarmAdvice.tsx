import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import type { EventDescription } from '../../events/eventDescription';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

export function AlarmAdvice({ description: { cause, checks } }: { description: EventDescription }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!cause && !checks) return null;
  return (
    <Card style={styles.card}>
      {cause ? (
        <View style={styles.section}>
          <SectionLabel>{t('alarms.detail.cause')}</SectionLabel>
          <Text>{cause}</Text>
        </View>
      ) : null}
      {checks ? (
        <View style={styles.section}>
          <SectionLabel>{t('alarms.detail.checks')}</SectionLabel>
          {checks.split('\n').map((check, index) => (
            <View key={check} accessible style={styles.check}>
              <View style={styles.number}>
                <Text variant="captionStrong" color="success" align="center">
                  {index + 1}
                </Text>
              </View>
              <Text style={styles.text}>{check}</Text>
            </View>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  card: { gap: spacing.xl },
  section: { gap: spacing.sm },
  check: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  number: {
    width: 26,
    height: 26,
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tints.success,
  },
  text: { flex: 1 },
}));
