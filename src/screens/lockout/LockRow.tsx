import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lockout } from '../../api/lockouts';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { formatDateTime, type Zone } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/tokens';

interface LockRowProps {
  lockout: Lockout;
  title: string;
  zone: Zone;
  action: 'release' | 'override' | null;
  onAction: (lockout: Lockout) => void;
}

export function LockRow({ lockout, title, zone, action, onAction }: LockRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useServerClock(now => formatDateTime(lockout.createdAt, zone, now));
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {[t('lockout.since', { time }), lockout.note].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {action && (
        <Button
          size="small"
          variant={action === 'release' ? 'outline' : 'destructive'}
          label={t(`lockout.${action}.action`)}
          aria-label={`${t(`lockout.${action}.action`)}, ${title}`}
          onPress={() => onAction(lockout)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
  },
  text: { flex: 1 },
}));
