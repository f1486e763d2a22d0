import type { ServerContext } from '../../context.js';
import { toIsoTime } from '../../time/iso-time.js';
import type { LiveStation } from '../live/live-station.js';
import type { LiveStationValues } from './live-schemas.js';

/** What REST responses and `unit.update` share. It runs for every frame of a watched station. */
export function getLiveValues(context: ServerContext, station: LiveStation): LiveStationValues {
  const today = context.telemetry.getToday(station.id);
  const { storage } = station;
  return {
    serverTime: toIsoTime(context.clock.now()),
    online: station.online,
    lastSeenAt: toIsoTime(station.lastSeenAt),
    totalKw: station.totalKw,
    todayKwh: today.kwh,
    localDate: today.date,
    utcOffsetMinutes: today.utcOffsetMinutes,
    levelM: station.levelM,
    spillM3s: station.spillM3s,
    modeStatus: context.modeStatuses.get(station.id) ?? null,
    units: station.units.map(unit => ({
      id: unit.id,
      state: unit.state,
      controlMode: unit.controlMode,
      kw: unit.kw,
      flowM3s: unit.flowM3s,
      tempC: unit.tempC,
      todayKwh: today.kwhByUnitId.get(unit.id) ?? null,
      updatedAt: toIsoTime(unit.updatedAt),
    })),
    storage: storage && { state: storage.state, socPct: storage.socPct, powerKw: storage.powerKw },
  };
}
