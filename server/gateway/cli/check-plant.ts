import type { GatewayConfig } from '../config/config-schema.js';
import type { Flag, Measurement, Point } from '../config/point-schemas.js';
import { formatPath, type ResolvedPoint } from '../config/points.js';
import { createPointReader } from '../modbus/decode-sample.js';
import { createModbusBuses } from '../modbus/modbus-buses.js';
import { listScannedPoints } from '../modbus/modbus-driver.js';
import { createRegisterScanner } from '../modbus/register-scanner.js';

type AnyPoint = Point | Measurement | Flag | (Point & { values: Map<number, string> });

/** Reads every point once. It writes nothing to a device or the disk, and contacts no server. */
export async function checkPlant(config: GatewayConfig) {
  const buses = createModbusBuses();
  const entries = listScannedPoints(config);
  const points = entries.map(({ resolved }) => resolved);
  const startTime = performance.now();
  const scan = await createRegisterScanner(buses, points)();
  const durationMs = Math.round(performance.now() - startTime);
  await buses.close();

  let problemCount = 0;
  const rows = entries.map(({ path, section, point, resolved }) => {
    const reader = createPointReader(config, scan, section);
    const value = formatValue(reader, point);
    if (value === null) problemCount++;
    const problem = scan.getError(resolved) ?? describeInvalidValue(reader.readNumber(point));
    const words = (scan.getWords(resolved) ?? []).map(formatWord).join(' ');
    return [formatPath(path), formatLocation(resolved, point), words, value ?? `NONE: ${problem}`];
  });
  const summary = `${rows.length - problemCount} of ${rows.length} values read in ${durationMs} ms. Nothing was written.`;
  const table = formatTable([['Key', 'Address', 'Raw', 'Value'], ...rows]);
  return { report: `${table}\n\n${summary}`, problemCount };
}

function formatValue(reader: ReturnType<typeof createPointReader>, point: AnyPoint): string | null {
  if ('values' in point) return reader.readStatus(point);
  if ('min' in point) return reader.readMeasurement(point)?.toString() ?? null;
  if (!('activeValue' in point)) return reader.readNumber(point)?.toString() ?? null;
  const isActive = reader.readFlag(point);
  if (isActive === null) return null;
  return isActive ? 'active' : 'inactive';
}

function describeInvalidValue(value: number | null): string {
  if (value === null) return 'the device marks the value as unavailable';
  return `${value} is not in "values", or is outside "min" and "max"`;
}

function formatLocation({ deviceName, table, address }: ResolvedPoint, { bit }: Point): string {
  return `${deviceName} ${table} ${address}${bit === undefined ? '' : ` bit ${bit}`}`;
}

function formatWord(word: number): string {
  return `0x${word.toString(16).toUpperCase().padStart(4, '0')}`;
}

function formatTable(rows: string[][]): string {
  const getWidth = (column: number) => Math.max(...rows.map(row => row[column]?.length ?? 0));
  const lines = rows.map(row => row.map((cell, column) => cell.padEnd(getWidth(column))));
  return lines.map(cells => cells.join('  ').trimEnd()).join('\n');
}
