import type { Station } from '../../api/types';
import { formatFreshness, getFreshness, type Freshness } from '../../format/freshness';
import { formatQuantity, formatSpokenQuantity } from '../../format/quantities';
import { sumReadings } from '../../format/sumReadings';
import { getCalendarDate, type Zone } from '../../format/times';
import { i18n } from '../../i18n/i18n';
import type { ConnectionStatus } from '../../store/connection';

export function countRunningUnits({ units }: Station) {
  return { running: units.filter(unit => unit.state === 'running').length, total: units.length };
}

export function getLatestServerTime(stations: readonly Station[]): number | null {
  if (stations.length === 0) return null;
  return stations.reduce((latest, station) => Math.max(latest, Date.parse(station.serverTime)), 0);
}

/** The time zone of all `stations`, or undefined when they differ. */
export function findSharedZone([first, ...others]: readonly Station[]): Zone | undefined {
  return others.every(station => station.timeZone === first?.timeZone) ? first : undefined;
}

/** `1,168 kW now · 16,155 kWh today`, or null when no station is live. Stale output is left out. */
export function formatFleetTotals(
  stations: readonly Station[],
  connectionStatus: ConnectionStatus,
  now: number,
): string | null {
  const liveStations = stations.filter(
    station => getFreshness(station, connectionStatus, now) === 'live',
  );
  if (liveStations.length === 0) return null;
  const currentStations = stations.filter(
    station => station.localDate === getCalendarDate(now, station),
  );
  const energyKwh = sumReadings(currentStations.map(station => station.todayKwh));
  return i18n.t(energyKwh === null ? 'stations.totalPower' : 'stations.totals', {
    power: formatQuantity('power', sumReadings(liveStations.map(station => station.totalKw))),
    energy: formatQuantity('energy', energyKwh),
  });
}

/** The card's accessibility label. */
export function describeStation(station: Station, freshness: Freshness, now: number): string {
  const level = station.worstAlarmLevel;
  const alarm =
    level && i18n.t('stations.spokenAlarm', { level: i18n.t(`components.alarmLevels.${level}`) });
  const status =
    freshness === 'live'
      ? i18n.t('stations.spokenLive', {
          power: formatSpokenQuantity('power', station.totalKw),
          energy: formatSpokenQuantity('energy', station.todayKwh),
          ...countRunningUnits(station),
        })
      : formatFreshness(freshness, station, now);
  return [`${station.name}.`, alarm, status].filter(Boolean).join(' ');
}
