import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

export interface CsvRow {
  line: number;
  /** By lower-case column name. */
  cells: Record<string, string | undefined>;
}

const MISSING_VALUE = /^(|-|na|n\/a|#n\/a|nan|null)$/i;
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const YEAR_FIRST_TIME =
  /^(\d{4})[-/](\d{1,2})[-/](\d{1,2})(?:[T ](\d{1,2}):(\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:\d\d)?)?$/;

/** The header is the first row that has `requiredColumns[0]`; title rows above it are skipped. */
export function readCsvFile(filePath: string, requiredColumns: string[]): CsvRow[] {
  const text = readFileSync(filePath, 'utf8');
  const [keyColumn = ''] = requiredColumns;
  for (const delimiter of [',', ';', '\t']) {
    const records = parseRecords(text, delimiter);
    const headerIndex = records.findIndex(({ record }) =>
      record.some(cell => cell.toLowerCase() === keyColumn),
    );
    const columns = records[headerIndex]?.record.map(cell => cell.toLowerCase());
    if (!columns) continue;
    const missingColumn = requiredColumns.find(column => !columns.includes(column));
    if (missingColumn)
      throw new Error(`${filePath} has no column "${missingColumn}"; it has ${columns.join(', ')}`);
    return records
      .slice(headerIndex + 1)
      .map(({ record, info }) => createRow(columns, record, info.lines));
  }
  throw new Error(`${filePath} has no header row with the columns ${requiredColumns.join(', ')}`);
}

function parseRecords(text: string, delimiter: string) {
  const options = {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    info: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  };
  const records = parse(text, options) as unknown as {
    record: string[];
    info: { lines: number };
  }[];
  return records.map(({ record, info }) => ({ record: record.map(cell => cell.trim()), info }));
}

function createRow(columns: string[], record: string[], line: number): CsvRow {
  if (record.slice(columns.length).some(Boolean)) {
    throw new Error(
      `Line ${line} has ${record.length} cells, but the header has ${columns.length}`,
    );
  }
  return {
    line,
    cells: Object.fromEntries(columns.map((column, index) => [column, record[index]])),
  };
}

/** Accepts a decimal point or comma. Null for a missing value. */
export function readNumber({ line, cells }: CsvRow, column: string): number | null {
  const cell = (cells[column] ?? '').normalize('NFKC').replace('\u2212', '-');
  if (MISSING_VALUE.test(cell)) return null;
  if (!DECIMAL_NUMBER.test(cell))
    throw new Error(`Line ${line}: ${column} "${cell}" is not a number`);
  return Number(cell.replace(',', '.'));
}

export function readTime({ line, cells }: CsvRow, column: string): number {
  return parseTime(cells[column] ?? '', `Line ${line}: ${column}`);
}

/** Returns Unix milliseconds; a time without an offset is UTC. Day-first and month-first dates are ambiguous, so refused. */
export function parseTime(text: string, label: string): number {
  const [, year, month = '', day = '', hour = '0', minutes = '00', offset = 'Z'] =
    YEAR_FIRST_TIME.exec(text) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const time = Date.parse(`${date}T${hour.padStart(2, '0')}:${minutes}${offset}`);
  if (Number.isNaN(time) || new Date(date).getUTCDate() !== Number(day)) {
    throw new Error(
      `${label} "${text}" is not a date; expected YYYY-MM-DD, optionally with a time`,
    );
  }
  return time;
}
