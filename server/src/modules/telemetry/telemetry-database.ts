import { join } from 'node:path';
import { commitProbe, getMigrationsDirectory, openSqlite } from '../../database/sqlite.js';
import type { Resolution } from './buckets.js';
import type { RawChunk } from './raw-samples.js';
import type { SourceState } from './source.js';

export const TELEMETRY_FILE_NAME = 'telemetry.sqlite';

export type TelemetryDatabase = ReturnType<typeof openTelemetryDatabase>;

interface SourceRow {
  id: number;
  state: string;
}

interface PackedRollups {
  periods: string;
  byteLengths: string;
  cells: Buffer | null;
}

/** Every statement on the telemetry file. Plain SQL, because they run thousands of times a second. */
export function openTelemetryDatabase(dataDirectory: string) {
  const connection = openSqlite(
    join(dataDirectory, TELEMETRY_FILE_NAME),
    getMigrationsDirectory('telemetry'),
  );
  const prepare = <Row>(sql: string) => connection.prepare<unknown[], Row>(sql);

  const sourceByStation = prepare<SourceRow>('SELECT id, state FROM sources WHERE station_id = ?');
  const sourceById = prepare<SourceRow>(
    'SELECT id, state FROM sources WHERE id = ? AND station_id IS NOT NULL',
  );
  const sourcesAfter = prepare<{ id: number; stationId: string | null }>(
    'SELECT id, station_id AS stationId FROM sources WHERE id > ? ORDER BY id LIMIT ?',
  );
  const insertSource = prepare('INSERT INTO sources (station_id, state) VALUES (?, ?)');
  const updateSource = prepare('UPDATE sources SET state = ? WHERE id = ?');
  const detachSource = prepare<{ id: number }>(
    'UPDATE sources SET station_id = NULL WHERE station_id = ? RETURNING id',
  );
  const deleteSource = prepare('DELETE FROM sources WHERE id = ?');

  const insertLogRow = prepare('INSERT INTO frame_log (records) VALUES (?)');
  const logRowAfter = prepare<{ id: number; records: Buffer }>(
    'SELECT id, records FROM frame_log WHERE id > ? ORDER BY id LIMIT 1',
  );
  const deleteLogRows = prepare('DELETE FROM frame_log WHERE id < ? ORDER BY id LIMIT ?');

  const insertRawChunk = prepare('INSERT INTO raw_chunks VALUES (?, ?, ?, ?, ?)');
  const rawChunksFrom = prepare<RawChunk>(
    `SELECT first_ts AS firstTs, last_ts AS lastTs, unit_count AS unitCount, samples
     FROM raw_chunks WHERE source_id = ? AND last_ts >= ? ORDER BY last_ts`,
  );
  const deleteRawChunks = prepare(
    'DELETE FROM raw_chunks WHERE source_id = ? AND last_ts < ? LIMIT ?',
  );

  const rollupsInRange = prepare<{ period: number; cells: Buffer }>(
    `SELECT period, cells FROM rollups
     WHERE source_id = ? AND resolution = ? AND period >= ? AND period < ?`,
  );
  // All three aggregates see the rows in the same order, and group_concat keeps zero bytes.
  const packedRollupsInRange = prepare<PackedRollups>(
    `SELECT json_group_array(period) AS periods, json_group_array(length(cells)) AS byteLengths,
       CAST(group_concat(cells, '') AS BLOB) AS cells
     FROM rollups WHERE source_id = ? AND resolution = ? AND period >= ? AND period < ?`,
  );
  const upsertRollup = prepare(
    'INSERT INTO rollups VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET cells = excluded.cells',
  );
  const deleteRollups = prepare(
    'DELETE FROM rollups WHERE source_id = ? AND resolution = ? AND period < ? LIMIT ?',
  );

  const transaction = connection.transaction((work: () => unknown) => work());
  const runTransaction = <Result>(work: () => Result) => transaction.immediate(work) as Result;

  /**
   * For a write that no ack depends on yet and that is redone when lost. The WAL is ordered, so the
   * next log commit makes it durable too. An fsync each would stall a fleet that connects at once.
   */
  function runUnsyncedTransaction<Result>(work: () => Result): Result {
    connection.exec('PRAGMA synchronous = NORMAL');
    try {
      return runTransaction(work);
    } finally {
      connection.exec('PRAGMA synchronous = FULL');
    }
  }

  return {
    runTransaction,
    runUnsyncedTransaction,
    commitProbe: () => commitProbe(connection),
    close: () => void connection.close(),

    findSourceByStation: (stationId: string) => parseSource(sourceByStation.get(stationId)),
    findSourceById: (id: number) => parseSource(sourceById.get(id)),
    listSources: (afterId: number, limit: number) => sourcesAfter.all(afterId, limit),
    insertSource: (stationId: string, state: SourceState) =>
      Number(insertSource.run(stationId, JSON.stringify(state)).lastInsertRowid),
    updateSource: (id: number, state: SourceState) => updateSource.run(JSON.stringify(state), id),
    detachSource: (stationId: string) => detachSource.all(stationId)[0]?.id,
    deleteSource: (id: number) => deleteSource.run(id),

    insertLogRow: (records: Float64Array) =>
      Number(insertLogRow.run(toBytes(records)).lastInsertRowid),
    findLogRowAfter(id: number) {
      const row = logRowAfter.get(id);
      return row && { id: row.id, records: toDoubles(row.records) };
    },
    deleteLogRows: (beforeId: number, limit: number) => deleteLogRows.run(beforeId, limit).changes,

    insertRawChunk: (sourceId: number, chunk: RawChunk) =>
      insertRawChunk.run(sourceId, chunk.firstTs, chunk.lastTs, chunk.unitCount, chunk.samples),
    iterateRawChunks: (sourceId: number, start: number) => rawChunksFrom.iterate(sourceId, start),
    deleteRawChunks: (sourceId: number, before: number, limit: number) =>
      deleteRawChunks.run(sourceId, before, limit).changes,

    /** The cells of each period in [`start`, `end`). */
    getRollups(sourceId: number, resolution: Resolution, start: number, end: number) {
      const rows = rollupsInRange.all(sourceId, resolution, start, end);
      return new Map(rows.map(row => [row.period, toDoubles(row.cells)]));
    },
    /** Like `getRollups`, for many rows: one buffer for all costs far less than one each. */
    getPackedRollups: (sourceId: number, resolution: Resolution, start: number, end: number) =>
      unpackRollups(packedRollupsInRange.get(sourceId, resolution, start, end)),
    saveRollup: (sourceId: number, resolution: Resolution, period: number, cells: Float64Array) =>
      upsertRollup.run(sourceId, resolution, period, toBytes(cells)),
    deleteRollups: (sourceId: number, resolution: Resolution, before: number, limit: number) =>
      deleteRollups.run(sourceId, resolution, before, limit).changes,
  };
}

function parseSource(row: SourceRow | undefined) {
  return row && { id: row.id, state: JSON.parse(row.state) as SourceState };
}

function unpackRollups(row: PackedRollups | undefined): Map<number, Float64Array> {
  const cellsByPeriod = new Map<number, Float64Array>();
  if (!row?.cells) return cellsByPeriod;
  const byteLengths = JSON.parse(row.byteLengths) as number[];
  const { buffer } = row.cells;
  let { byteOffset } = row.cells;
  (JSON.parse(row.periods) as number[]).forEach((period, index) => {
    const byteLength = byteLengths[index] ?? 0;
    const cellCount = byteLength / Float64Array.BYTES_PER_ELEMENT;
    cellsByPeriod.set(period, new Float64Array(buffer, byteOffset, cellCount));
    byteOffset += byteLength;
  });
  return cellsByPeriod;
}

function toBytes(values: Float64Array): Buffer {
  return Buffer.from(values.buffer, values.byteOffset, values.byteLength);
}

/** better-sqlite3 gives each blob a buffer of its own, so the view is aligned. */
function toDoubles(bytes: Buffer): Float64Array {
  return new Float64Array(
    bytes.buffer,
    bytes.byteOffset,
    bytes.length / Float64Array.BYTES_PER_ELEMENT,
  );
}
