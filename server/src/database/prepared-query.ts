import { type Column, type SQL, sql } from 'drizzle-orm';
import type { Database } from './database.js';

/** Prepares a query once per database. Building and compiling one costs far more than running it. */
export function definePreparedQuery<Query>(
  prepareQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return database => {
    const query = queriesByDatabase.get(database) ?? prepareQuery(database);
    queriesByDatabase.set(database, query);
    return query;
  };
}

/** `inArray` for a prepared query. Bind `placeholderName` to the values as a JSON array. */
export function inJsonArray(column: Column, placeholderName: string): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder(placeholderName)}))`;
}
