import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { type GatewayState, gatewayStates } from './state-tables.js';

// The first configuration restricts nothing, so it counts as acked.
const INITIAL_STATE = {
  closedPairingExpiresAt: null,
  configurationVersion: 1,
  ackedConfigurationVersion: 1,
  stopLevelM: null,
  lockedOutUnitKeys: [],
};

const getStateQuery = definePreparedQuery(database =>
  database
    .select()
    .from(gatewayStates)
    .where(eq(gatewayStates.serial, sql.placeholder('serial')))
    .prepare(),
);

export function getGatewayState(database: Database, serial: string): GatewayState {
  return getStateQuery(database).get({ serial }) ?? { ...INITIAL_STATE, serial };
}

export function updateGatewayState(
  database: Database,
  serial: string,
  changes: Partial<GatewayState>,
): void {
  database
    .insert(gatewayStates)
    .values({ ...INITIAL_STATE, serial, ...changes })
    .onConflictDoUpdate({ target: gatewayStates.serial, set: changes })
    .run();
}
