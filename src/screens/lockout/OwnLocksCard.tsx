import { useTranslation } from 'react-i18next';
import { useOwnLockouts } from '../../api/lockouts';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { getDeviceZone } from '../../format/times';
import { LockRow } from './LockRow';
import { useLockRemoval } from './useLockRemoval';

/** A lock outlives its order, and with it a technician's access to the station's screens. */
export function OwnLocksCard() {
  const { t } = useTranslation();
  const { data: lockouts = [] } = useOwnLockouts();
  const { openRemoval, removalSheet } = useLockRemoval();
  return (
    <>
      {lockouts.length > 0 && (
        <Card>
          <Text role="heading" variant="bodyStrong">
            {t('lockout.ownLocks')}
          </Text>
          {lockouts.map(lockout => (
            <LockRow
              key={lockout.id}
              lockout={lockout}
              title={`${lockout.stationName} · ${lockout.unitName}`}
              zone={getDeviceZone()}
              action="release"
              onAction={openRemoval}
            />
          ))}
        </Card>
      )}
      {removalSheet}
    </>
  );
}
