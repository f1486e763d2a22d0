import type { ServerContext } from '../../context.js';
import { authorizeUnit } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import { assertUnitAccepts } from '../commands/command-rules.js';
import { assertNotLockedOut } from '../lockouts/lockout-records.js';
import type { Station } from '../stations/schemas.js';
import { getStation } from '../stations/station-queries.js';
import { resumeUnit } from './exclusions.js';

/** The owner's Resume. It is refused for as long as a Start would be. */
export function resumeUnitAsOwner(context: ServerContext, user: User, unitId: string): Station {
  const { unit } = authorizeUnit(context, user, unitId, 'control');
  assertNotLockedOut(context.database, unit);
  const liveUnit = context.liveStations.get(unit.stationId)?.units.find(({ id }) => id === unitId);
  assertUnitAccepts(unit, liveUnit, 'start');
  resumeUnit(context, unit);
  return getStation(context, user, unit.stationId);
}
