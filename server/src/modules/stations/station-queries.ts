import { z } from '@hono/zod-openapi';
import { and, asc, eq, or, type SQL, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { createPage, type Page, type PageQuery, parseCursor } from '../../http/pagination.js';
import { authorizeStation, whereStationReadable } from '../auth/authorization.js';
import type { User } from '../auth/tables.js';
import type { StationQuery } from './input-schemas.js';
import type { Station } from './schemas.js';
import { normalizeSearchText } from './search-text.js';
import { findStationsBySeverity } from './severity-order.js';
import { createStationSerializer } from './station-serializer.js';
import { type StationRow, stations } from './tables.js';

const sortKeySchema = z.tuple([z.string(), z.string()]);

const getStationQuery = definePreparedQuery(database =>
  database
    .select()
    .from(stations)
    .where(eq(stations.id, sql.placeholder('stationId')))
    .prepare(),
);

export function findStation(database: Database, stationId: string): StationRow | undefined {
  return getStationQuery(database).get({ stationId });
}

export function getStation(context: ServerContext, user: User, stationId: string): Station {
  const station = authorizeStation(context, user, stationId, 'read');
  return createStationSerializer(context, [station])(station);
}

/** The stations that the user may read: worst alarm first for a dispatcher, otherwise by name. */
export function listStations(
  context: ServerContext,
  user: User,
  query: StationQuery,
): Page<Station> {
  const condition = and(
    whereStationReadable(user),
    whereStationMatches(normalizeSearchText(query.search ?? '')),
  );
  const findPage = user.role === 'dispatcher' ? findStationsBySeverity : findStationsByName;
  const page = findPage(context.database, condition, query);
  return { ...page, items: page.items.map(createStationSerializer(context, page.items)) };
}

function findStationsByName(database: Database, condition: SQL | undefined, query: PageQuery) {
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const rows = database
    .select()
    .from(stations)
    .where(
      and(
        condition,
        cursor && sql`(${stations.searchName}, ${stations.id}) > (${cursor[0]}, ${cursor[1]})`,
      ),
    )
    .orderBy(asc(stations.searchName), asc(stations.id))
    .limit(query.limit + 1)
    .all();
  return createPage(rows, query.limit, row => [row.searchName, row.id]);
}

// `instr` has no wildcards, so "%" and "_" match only themselves.
function whereStationMatches(searchText: string): SQL | undefined {
  if (searchText === '') return undefined;
  return or(
    sql`instr(${stations.searchName}, ${searchText}) > 0`,
    // Through the id, so that a search scans only the name index and not every station's row.
    sql`${stations.id} = (select id from stations where gateway_serial = ${searchText.toUpperCase()})`,
  );
}
