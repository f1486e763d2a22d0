import { and, eq, isNull, notExists, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/database.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { events } from '../events/tables.js';
import { type StationRow, stations } from './tables.js';

const NO_ALARM_RANK = 3;
const sortKeySchema = z.tuple([z.int(), z.string(), z.string()]);

type SortKey = z.infer<typeof sortKeySchema>;

/**
 * The stations that match `condition`, by worst active alarm and then by name. Only stations with
 * an active alarm are sorted; the others are read from the name index.
 */
export function findStationsBySeverity(
  database: Database,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
): Page<StationRow> {
  const lastKey = parseCursor(cursor, sortKeySchema);
  const isPastAlarms = lastKey?.[0] === NO_ALARM_RANK;
  const rows = isPastAlarms ? [] : findStationsWithAlarms(database, condition, lastKey, limit + 1);
  const remainingCount = limit + 1 - rows.length;
  const nameKey = isPastAlarms ? lastKey : undefined;
  rows.push(...findStationsWithoutAlarms(database, condition, nameKey, remainingCount));
  const page = createPage(rows, limit, ({ rank, station }) => [
    rank,
    station.searchName,
    station.id,
  ]);
  return { ...page, items: page.items.map(row => row.station) };
}

function findStationsWithAlarms(
  database: Database,
  condition: SQL | undefined,
  lastKey: SortKey | undefined,
  limit: number,
) {
  const levelRank = sql`case ${events.level} when 'critical' then 0 when 'warning' then 1 else 2 end`;
  const alarms = database
    .select({ stationId: events.stationId, rank: sql<number>`min(${levelRank})`.as('alarm_rank') })
    .from(events)
    .where(isNull(events.clearedAt))
    .groupBy(events.stationId)
    .as('alarms');
  const sortKey = sql`${alarms.rank}, ${stations.searchName}, ${stations.id}`;
  // A cross join fixes SQLite's join order, so that it does not scan the organization's stations.
  return database
    .select({ rank: alarms.rank, station: stations })
    .from(alarms)
    .crossJoin(stations)
    .where(
      and(eq(stations.id, alarms.stationId), condition, lastKey && sql`(${sortKey}) > ${lastKey}`),
    )
    .orderBy(sortKey)
    .limit(limit)
    .all();
}

function findStationsWithoutAlarms(
  database: Database,
  condition: SQL | undefined,
  lastKey: SortKey | undefined,
  limit: number,
) {
  const activeEvents = database
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.stationId, stations.id), isNull(events.clearedAt)));
  return database
    .select()
    .from(stations)
    .where(
      and(
        condition,
        notExists(activeEvents),
        lastKey && sql`(${stations.searchName}, ${stations.id}) > ${lastKey.slice(1)}`,
      ),
    )
    .orderBy(stations.searchName, stations.id)
    .limit(limit)
    .all()
    .map(station => ({ rank: NO_ALARM_RANK, station }));
}
