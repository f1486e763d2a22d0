import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { RiverDay } from '../plant/river.js';
import { getDayIndex } from '../weather/synthetic-weather.js';

const DEFAULT_TEMPERATURE_C = 12;

const numberCellSchema = z.string().min(1, 'Missing value').pipe(z.coerce.number<string>());
const optionalCellSchema = z.preprocess(cell => cell || undefined, numberCellSchema.optional());

const rowSchema = z.object({
  flow_m3s: numberCellSchema.pipe(z.number().min(0)),
  precip_mm: optionalCellSchema,
  temp_c: optionalCellSchema,
});

/** Reads every day from `from` through `to` of a CSV with the columns `date` and `flow_m3s`. */
export function parseFlowFile(text: string, from: string, to: string): RiverDay[] {
  const rows = parse<Record<string, string>>(text, {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  const rowsByDayIndex = new Map(rows.map(row => [getDayIndex(row.date ?? ''), row]));
  const dayCount = getDayIndex(to) - getDayIndex(from) + 1;
  if (!(dayCount > 0)) throw new Error(`Expected from <= to as YYYY-MM-DD, got ${from} and ${to}`);

  return Array.from({ length: dayCount }, (_, offset) => {
    const row = rowsByDayIndex.get(getDayIndex(from) + offset);
    if (!row) throw new Error(`The file has no row whose date is ${offset} days after ${from}`);
    const { data, error } = rowSchema.safeParse(row);
    if (error) throw new Error(`Invalid row for ${row.date}: ${z.prettifyError(error)}`);
    return {
      flowM3s: data.flow_m3s,
      precipMm: data.precip_mm ?? 0,
      tempC: data.temp_c ?? DEFAULT_TEMPERATURE_C,
    };
  });
}
