import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { type CsvRow, detectCellFormat } from './csv-cells.js';

interface CsvRecord {
  cells: string[];
  line: number;
}

/** `Flow m3s` and `flow_m3s` are one column. */
export function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** The header is the first row that has `requiredColumns[0]`; title rows above it are skipped. */
export function readCsvFile(filePath: string, requiredColumns: string[]): CsvRow[] {
  const text = readFileSync(filePath, 'utf8');
  for (const delimiter of [',', ';', '\t']) {
    const records = parseRecords(text, delimiter);
    const headerIndex = records.findIndex(({ cells }) =>
      cells.some(cell => normalizeColumnName(cell) === requiredColumns[0]),
    );
    const columns = records[headerIndex]?.cells.map(normalizeColumnName);
    if (!columns) continue;
    assertColumns(filePath, columns, requiredColumns);
    const dataRecords = records.slice(headerIndex + 1);
    const format = detectCellFormat(
      [...new Set(dataRecords.flatMap(({ cells }) => cells))],
      delimiter,
    );
    return dataRecords.map(record => ({
      line: record.line,
      cells: nameCells(columns, record),
      format,
    }));
  }
  throw new Error(`${filePath} has no header row with the columns ${requiredColumns.join(', ')}`);
}

function parseRecords(text: string, delimiter: string): CsvRecord[] {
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
  return records.map(({ record, info }) => ({
    cells: record.map(cell => cell.normalize('NFKC').replace('\u2212', '-').trim()),
    line: info.lines,
  }));
}

function assertColumns(filePath: string, columns: string[], requiredColumns: string[]): void {
  for (const column of requiredColumns) {
    const matchCount = columns.filter(name => name === column).length;
    if (matchCount === 1) continue;
    const problem = matchCount === 0 ? 'no column' : 'more than one column';
    throw new Error(`${filePath} has ${problem} "${column}"; it has ${columns.join(', ')}`);
  }
}

function nameCells(columns: string[], { cells, line }: CsvRecord): CsvRow['cells'] {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new Error(`Line ${line} has ${cells.length} cells, but the header has ${columns.length}`);
  }
  return Object.fromEntries(columns.map((column, index) => [column, cells[index]]));
}
