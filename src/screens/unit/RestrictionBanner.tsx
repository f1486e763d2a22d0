import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Station, Unit } from '../../api/types';
import { Banner } from '../../components/Banner';
import type { IconName } from '../../components/Icon';
import { formatDateTime } from '../../format/times';
import { useServerClock } from '../../store/serverClock';
import type { Tone } from '../../theme/tokens';
import { isUnitReachable, type Restriction } from './controlRules';

const APPEARANCES: Record<Restriction, { icon: IconName; tone: Tone }> = {
  stationOffline: { icon: 'link-slash', tone: 'warning' },
  phoneOffline: { icon: 'wifi', tone: 'warning' },
  connecting: { icon: 'rotate', tone: 'neutral' },
  unitOffline: { icon: 'link-slash', tone: 'warning' },
  local: { icon: 'hand', tone: 'info' },
  lockedOut: { icon: 'lock', tone: 'warning' },
  fault: { icon: 'triangle-exclamation', tone: 'critical' },
};

interface RestrictionBannerProps {
  restriction: Restriction;
  station: Station;
  unit: Unit;
  /** The alarm that explains the restriction; a tap opens it. */
  alarmId: string | undefined;
}

export function RestrictionBanner({ restriction, station, unit, alarmId }: RestrictionBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastSeenAt = isUnitReachable(restriction) ? null : unit.updatedAt;
  const time = useServerClock(now => lastSeenAt && formatDateTime(lastSeenAt, station, now));
  const message = t(`unit.restrictions.${restriction}.message`);
  const isPhoneSide = restriction === 'phoneOffline' || restriction === 'connecting';
  const age = time && t(isPhoneSide ? 'unit.valuesFrom' : 'unit.lastSeen', { time });
  return (
    <Banner
      {...APPEARANCES[restriction]}
      title={t(`unit.restrictions.${restriction}.title`)}
      message={age ? `${age} ${message}` : message}
      onPress={alarmId ? () => navigation.navigate('AlarmDetail', { eventId: alarmId }) : undefined}
    />
  );
}
