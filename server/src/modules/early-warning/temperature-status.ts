import type { ServerContext } from '../../context.js';
import { toIsoTime } from '../../time/iso-time.js';
import { authorizeUnit } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import {
  LEARNING_HOURS,
  type TemperatureMonitor,
} from '../forecasts/temperature/temperature-monitor.js';
import { findMonitoredStation, listMonitoredUnits } from './monitor-store.js';
import { predictNormalTemperatures } from './normal-temperature.js';
import type { TemperatureStatus } from './schemas.js';
import { createUnitMonitor } from './unit-monitor.js';

export function getTemperatureStatus(
  context: ServerContext,
  user: User,
  unitId: string,
): TemperatureStatus {
  const { database, liveStations, clock } = context;
  const { stationId, ratedKw } = authorizeUnit(context, user, unitId, 'read').unit;
  const { model, warmSince } =
    listMonitoredUnits(database, stationId).find(({ id }) => id === unitId)?.monitor ??
    createUnitMonitor();
  const liveUnit = liveStations.get(stationId)?.units.find(({ id }) => id === unitId);
  const kw = liveUnit?.state === 'running' ? liveUnit.kw : null;
  const [normalTempC = null] = predictNormalTemperatures(model, [
    {
      ts: clock.now(),
      load: kw === null ? null : kw / ratedKw,
      ambientC: findMonitoredStation(database, stationId)?.cursor?.airTempC ?? null,
    },
  ]);
  return {
    state: getState(model),
    learnedHours: Math.floor((model.nextBaseline ?? model.baseline).runningHours),
    requiredHours: LEARNING_HOURS,
    relearning: model.nextBaseline !== null,
    normalTempC,
    excessC: Number(model.excessC.toFixed(1)),
    warmSince: toIsoTime(warmSince),
  };
}

function getState(model: TemperatureMonitor): TemperatureStatus['state'] {
  if (model.sensor.fault) return 'sensor_fault';
  if (model.baseline.runningHours < LEARNING_HOURS) return 'learning';
  return model.warningSince === null ? 'normal' : 'above_normal';
}
