import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { createFieldProblem } from '../../http/problem.js';
import { units } from '../stations/tables.js';
import { readUnitKwh } from '../telemetry/rollup-cells.js';
import type { Days } from './intervals.js';
import type { HistoryQuery } from './schemas.js';

const getUnitsQuery = definePreparedQuery(database =>
  database
    .select({ id: units.id, name: units.name, retiredAt: units.retiredAt })
    .from(units)
    .where(eq(units.stationId, sql.placeholder('stationId')))
    .orderBy(sql`${units.retiredAt} is not null`, units.sortIndex)
    .prepare(),
);

/** The units that can be chosen in this period, and those that `unitIds` chooses. */
export function selectUnits(
  { database }: ServerContext,
  stationId: string,
  days: Days,
  unitIds: HistoryQuery['unitIds'] = [],
) {
  const requestedIds = [unitIds]
    .flat()
    .flatMap(list => list.split(',').map(id => id.trim()))
    .filter(id => id !== '');
  const rows = getUnitsQuery(database).all({ stationId });
  const unknownId = requestedIds.find(id => !rows.some(row => row.id === id));
  if (unknownId !== undefined) {
    throw createFieldProblem(
      'unitIds',
      `Unit ${unknownId} does not belong to station ${stationId}`,
    );
  }

  const hasData = (id: string) => {
    const unitIndex = days.unitIds.indexOf(id);
    return days.rows.some(cells => cells && readUnitKwh(cells, unitIndex) !== null);
  };
  const availableUnits = rows
    .map(({ id, name, retiredAt }) => ({ id, name, retired: retiredAt !== null }))
    .filter(({ id, retired }) => !retired || requestedIds.includes(id) || hasData(id));
  const chosenUnits = availableUnits.filter(
    ({ id }) => requestedIds.length === 0 || requestedIds.includes(id),
  );
  return { availableUnits, chosenUnits };
}
