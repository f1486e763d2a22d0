import type { ServerContext } from '../../context.js';
import { definePreparedQuery, inJsonArray } from '../../database/prepared-query.js';
import { toIsoTime } from '../../time/iso-time.js';
import { getWorstActiveLevels } from '../events/event-queries.js';
import { listExclusions } from '../exclusions/exclusions.js';
import type { ExclusionRow } from '../exclusions/tables.js';
import { createLiveStation } from '../live/live-values.js';
import { listStationLockouts } from '../lockouts/lockout-records.js';
import { organizations } from '../organizations/tables.js';
import { listStorageSystems, listUnits } from './equipment.js';
import { resolveLevelSettings } from './level-settings.js';
import type { LiveStationValues } from './live-schemas.js';
import { getLiveValues } from './live-values.js';
import type { Station } from './schemas.js';
import type { StationRow, UnitRow } from './tables.js';

const NO_STORAGE_VALUES = { state: null, socPct: null, powerKw: null };

const getOrganizationsQuery = definePreparedQuery(database =>
  database
    .select({ id: organizations.id, name: organizations.name })
    .from(organizations)
    .where(inJsonArray(organizations.id, 'organizationIds'))
    .prepare(),
);

/** Reads what all `rows` need in a fixed number of queries, and returns their serializer. */
export function createStationSerializer(context: ServerContext, rows: StationRow[]) {
  const { database } = context;
  const stationIds = rows.map(row => row.id);
  const unitsById = indexById(listUnits(database, stationIds));
  const worstLevels = getWorstActiveLevels(database, stationIds);
  const exclusions = listExclusions(database, stationIds);
  const stationLockouts = listStationLockouts(database, stationIds);
  const storageRows = listStorageSystems(database, stationIds);
  const organizationRows = getOrganizationsQuery(database).all({
    organizationIds: JSON.stringify(rows.map(row => row.serviceOrganizationId)),
  });

  return (row: StationRow): Station => {
    const live = getLiveValues(
      context,
      context.liveStations.get(row.id) ?? createLiveStation(row.id),
    );
    const storage = storageRows.find(({ stationId }) => stationId === row.id);
    return {
      ...toSettings(row),
      ...live,
      serviceOrganizationName:
        organizationRows.find(({ id }) => id === row.serviceOrganizationId)?.name ?? null,
      worstAlarmLevel: worstLevels.get(row.id) ?? null,
      recentOutputKw: context.telemetry.getRecentOutputKw(row.id),
      units: live.units.flatMap(values => {
        const unit = unitsById.get(values.id);
        const exclusion = exclusions.find(({ unitId }) => unitId === values.id);
        const lockouts = stationLockouts.filter(({ unitId }) => unitId === values.id);
        return unit
          ? [{ ...toUnit(unit, values), exclusion: toExclusion(exclusion), lockouts }]
          : [];
      }),
      storage: storage ? { ...storage, ...(live.storage ?? NO_STORAGE_VALUES) } : null,
    };
  };
}

function indexById(units: UnitRow[]): Map<string, UnitRow> {
  return new Map(units.map(unit => [unit.id, unit]));
}

function toSettings(row: StationRow) {
  return {
    id: row.id,
    ownerId: row.ownerId,
    name: row.name,
    gatewaySerial: row.gatewaySerial,
    lat: row.lat,
    lon: row.lon,
    timeZone: row.timeZone,
    ratedKw: row.ratedKw,
    levelMin: row.levelMin,
    levelMax: row.levelMax,
    netHeadM: row.netHeadM,
    catchmentAreaKm2: row.catchmentAreaKm2,
    reservoirAreaM2: row.reservoirAreaM2,
    mode: row.mode,
    targetKw: row.targetKw,
    unitPriority: row.unitPriority,
    levelSettings: resolveLevelSettings(row),
    serviceOrganizationId: row.serviceOrganizationId,
    createdAt: toIsoTime(row.createdAt),
  };
}

function toExclusion(row: ExclusionRow | undefined) {
  return row ? { reason: row.reason, excludedAt: toIsoTime(row.excludedAt) } : null;
}

function toUnit(unit: UnitRow, values: LiveStationValues['units'][number]) {
  const { stationId, key, name, ratedKw, minKw, lastOutputPct } = unit;
  return { ...values, stationId, key, name, ratedKw, minKw, lastOutputPct };
}
