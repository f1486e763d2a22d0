import { type DecimalSeparator, parseNumber } from './number-text.js';
import { type DateOrder, parseTime } from './time-text.js';

/** The conventions that the file's cells leave possible. */
export interface CellFormat {
  separators: DecimalSeparator[];
  dateOrders: DateOrder[];
}

export interface CsvRow {
  line: number;
  /** By normalized column name. */
  cells: Record<string, string | undefined>;
  format: CellFormat;
}

type Parser<Convention> = (text: string, convention: Convention) => number | null;

const SEPARATORS: DecimalSeparator[] = ['.', ','];
const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];
const MISSING_VALUE = /^(|-|na|n\/a|#n\/a|nan|null)$/i;

/** A cell such as `0,5` or `31/01/2020` decides how the file's `1,250` or `01/02/2020` is read. */
export function detectCellFormat(cells: string[], delimiter: string): CellFormat {
  const separators = findRequiredConventions(cells, SEPARATORS, parseNumber);
  const dateOrders = findRequiredConventions(cells, DATE_ORDERS, parseTime);
  if (separators.length === 0 && delimiter === ',') separators.push('.');
  return {
    separators: separators.length > 0 ? separators : SEPARATORS,
    dateOrders: dateOrders.length > 0 ? dateOrders : DATE_ORDERS,
  };
}

/** The conventions that are the only way to read some cell. */
function findRequiredConventions<Convention>(
  cells: string[],
  conventions: Convention[],
  parseCell: Parser<Convention>,
): Convention[] {
  return conventions.filter(required =>
    cells.some(cell =>
      conventions.every(other => (parseCell(cell, other) !== null) === (other === required)),
    ),
  );
}

/** Null for a missing value. */
export function readNumber(row: CsvRow, column: string): number | null {
  if (MISSING_VALUE.test(row.cells[column] ?? '')) return null;
  const advice = 'a number with a decimal point and no thousands separator';
  return readCell(row, column, row.format.separators, parseNumber, advice);
}

export function readTime(row: CsvRow, column: string): number {
  const advice = 'a date as YYYY-MM-DD, optionally with a time';
  return readCell(row, column, row.format.dateOrders, parseTime, advice);
}

function readCell<Convention>(
  { line, cells }: CsvRow,
  column: string,
  conventions: Convention[],
  parseCell: Parser<Convention>,
  advice: string,
): number {
  const cell = cells[column] ?? '';
  const values = new Set(conventions.flatMap(convention => parseCell(cell, convention) ?? []));
  const [value] = values;
  if (value !== undefined && values.size === 1) return value;
  const problem = value === undefined ? 'invalid' : 'ambiguous';
  throw new Error(`Line ${line}: ${column} "${cell}" is ${problem}; expected ${advice}`);
}
