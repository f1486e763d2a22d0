import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { listLockedOutUnitKeys } from '../lockouts/lockout-records.js';
import { stations } from '../stations/tables.js';
import { getGatewayState, updateGatewayState } from './gateway-state.js';
import type { GatewaySession } from './session.js';

interface GatewayConfiguration {
  stopLevelM: number | null;
  lockedOutUnitKeys: string[];
}

const getStationQuery = definePreparedQuery(database =>
  database
    .select({ id: stations.id, mode: stations.mode, levelMin: stations.levelMin })
    .from(stations)
    .where(eq(stations.id, sql.placeholder('stationId')))
    .prepare(),
);

/** What the gateway enforces by itself. It is read on every connection and every `station.changed`. */
function buildConfiguration(database: Database, stationId: string | null): GatewayConfiguration {
  const station = stationId === null ? undefined : getStationQuery(database).get({ stationId });
  return {
    stopLevelM: station && station.mode !== 'manual' ? station.levelMin : null,
    lockedOutUnitKeys: station ? listLockedOutUnitKeys(database, station.id) : [],
  };
}

/** Sends the configuration unless this session already has it. Changed values get a new version. */
export function sendConfiguration({ database }: ServerContext, session: GatewaySession): void {
  const configuration = buildConfiguration(database, session.stationId);
  const { configurationVersion, stopLevelM, lockedOutUnitKeys } = getGatewayState(
    database,
    session.serial,
  );
  const hasChanged = !isDeepStrictEqual(configuration, { stopLevelM, lockedOutUnitKeys });
  const version = hasChanged ? configurationVersion + 1 : configurationVersion;
  if (hasChanged) {
    updateGatewayState(database, session.serial, {
      ...configuration,
      configurationVersion: version,
    });
  }
  if (version === session.sentConfigurationVersion) return;
  session.sentConfigurationVersion = version;
  session.send({ type: 'configuration', version, ...configuration });
}

/** Ignores the ack of a version that has been replaced meanwhile. */
export function recordConfigurationAck(
  { database, domainEvents }: ServerContext,
  { serial, stationId, sentConfigurationVersion }: GatewaySession,
  version: number,
): void {
  if (version !== sentConfigurationVersion) return;
  const state = getGatewayState(database, serial);
  if (version === state.ackedConfigurationVersion) return;
  updateGatewayState(database, serial, { ackedConfigurationVersion: version });
  // The station's lockouts now have `acked` set.
  if (stationId !== null && state.lockedOutUnitKeys.length > 0) {
    domainEvents.emit('station.changed', { stationId });
  }
}
