import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lockout } from '../../api/lockouts';
import type { Station, Unit } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconSquare } from '../../components/IconSquare';
import { Text } from '../../components/Text';
import { useFreshness } from '../../format/useFreshness';
import { useAuthenticationStore } from '../../store/authentication';
import { spacing } from '../../theme/tokens';
import { getLockoutStatus } from './lockoutStatus';
import { LockRow } from './LockRow';
import { LockSheet } from './LockSheet';
import { useLockRemoval } from './useLockRemoval';

/** A unit's locks, whether they are active, and what this user may do about them. */
export function LockoutCard({ station, unit }: { station: Station; unit: Unit }) {
  const { t } = useTranslation();
  const user = useAuthenticationStore(state => state.user);
  const freshness = useFreshness(station);
  const [isLockSheetOpen, setIsLockSheetOpen] = useState(false);
  const { openRemoval, removalSheet } = useLockRemoval();
  const status = getLockoutStatus(unit, freshness === 'live');
  const isOwner = user?.id === station.ownerId;
  // A technician can read a station only while an order is open, which also permits a lock.
  const canLock = isOwner || user?.role === 'technician';
  if (status === null && !canLock) return null;

  const isOwnLock = ({ userId }: Lockout) => userId === user?.id;
  const isActive = status === 'active';
  const tone = isActive ? 'critical' : 'warning';
  const explanation = status === 'notLive' ? freshness : status;
  const otherLockAction = isOwner ? 'override' : null;
  return (
    <Card>
      <View style={styles.header}>
        <IconSquare icon={isActive ? 'lock' : 'lock-open'} tone={status ? tone : 'neutral'} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t('lockout.title', { unit: unit.name })}
        </Text>
        {status && (
          <Badge tone={tone} label={t(isActive ? 'lockout.active' : 'lockout.inactive')} />
        )}
      </View>
      <Text aria-live="polite" color={status ? 'primary' : 'secondary'}>
        {explanation === null || explanation === 'live'
          ? t('lockout.purpose')
          : t(`lockout.explanations.${explanation}`)}
      </Text>
      {unit.lockouts.map(lockout => (
        <LockRow
          key={lockout.id}
          lockout={lockout}
          title={
            isOwnLock(lockout)
              ? t('lockout.ownLock')
              : t('lockout.lockedBy', { name: lockout.userName ?? t('lockout.deletedUser') })
          }
          zone={station}
          action={isOwnLock(lockout) ? 'release' : otherLockAction}
          onAction={openRemoval}
        />
      ))}
      {canLock && !unit.lockouts.some(isOwnLock) && (
        <Button
          size="small"
          variant="secondary"
          icon="lock"
          label={t(status ? 'lockout.lock.addOwn' : 'lockout.lock.action')}
          onPress={() => setIsLockSheetOpen(true)}
        />
      )}
      {status && (
        <Text variant="caption" color="secondary">
          {t('lockout.isolation')}
        </Text>
      )}
      <LockSheet
        station={station}
        unit={unit}
        visible={isLockSheetOpen}
        onClose={() => setIsLockSheetOpen(false)}
      />
      {removalSheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
