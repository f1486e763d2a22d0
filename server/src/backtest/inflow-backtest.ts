import { parseArgs } from 'node:util';
import type { CatchmentDay } from '../modules/forecasts/inflow/catchment-series.js';
import { scoreFloodWarnings, scoreLead } from '../modules/forecasts/inflow/forecast-skill.js';
import {
  calibrateInflowModel,
  createInflowForecaster,
} from '../modules/forecasts/inflow/inflow-model.js';
import { DAY_MS } from '../time/durations.js';
import { type CsvRow, readNumber, readTime } from './csv-cells.js';
import { readCsvFile } from './csv-file.js';
import { parseDateOption } from './time-text.js';

const USAGE = 'Usage: backtest:inflow FILE --area-km2 N --split-date DATE [--latitude DEGREES]';
const REPORTED_LEAD_DAYS = [1, 3, 7];
const MAX_DAY_COUNT = 200 * 365;

export function runInflowBacktest(args: string[]) {
  const { filePath, catchment, splitTime } = parseOptions(args);
  const days = readDays(filePath);
  const firstTestDay = days.findIndex(day => Date.parse(day.date) >= splitTime);
  if (firstTestDay === -1) throw new Error(`${filePath} has no row on or after --split-date`);
  const model = calibrateInflowModel(days.slice(0, firstTestDay), catchment);
  if (!model)
    throw new Error(
      `${filePath} has too few days with flow and precipitation before --split-date (${firstTestDay} days in all)`,
    );

  const forecastInflow = createInflowForecaster(model, days);
  const skills = REPORTED_LEAD_DAYS.map(
    leadDays => [leadDays, scoreLead(days, firstTestDay, forecastInflow, leadDays)] as const,
  );
  const getScoresByLead = (name: 'nse' | 'persistenceNse' | 'bandCoverage') =>
    Object.fromEntries(skills.map(([leadDays, skill]) => [leadDays, skill[name]]));
  const testDays = [...days.keys()].slice(firstTestDay);
  return {
    nse: getScoresByLead('nse'),
    persistenceNse: getScoresByLead('persistenceNse'),
    bandCoverage: getScoresByLead('bandCoverage'),
    floodFlowM3s: model.floodFlowM3s,
    ...scoreFloodWarnings(
      testDays.filter(day => (days[day]?.flowM3s ?? 0) > model.floodFlowM3s),
      testDays.filter(day => forecastInflow(day - 1, 1)?.isFloodLikely),
    ),
  };
}

function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'area-km2': { type: 'string' },
      'split-date': { type: 'string' },
      latitude: { type: 'string', default: '46' },
    },
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || !values['area-km2'] || !values['split-date'])
    throw new Error(USAGE);
  const areaKm2 = Number(values['area-km2']);
  const lat = Number(values.latitude);
  if (!(areaKm2 > 0 && Number.isFinite(areaKm2)))
    throw new Error(`--area-km2 "${values['area-km2']}" is not a positive number`);
  if (!(Math.abs(lat) <= 90))
    throw new Error(`--latitude "${values.latitude}" is not between -90 and 90`);
  return {
    filePath,
    catchment: { areaKm2, lat },
    splitTime: parseDateOption(values['split-date'], '--split-date'),
  };
}

/** Returns consecutive days, whatever the order of the rows. A date without a row has null values. */
function readDays(filePath: string): CatchmentDay[] {
  const rowsByDayNumber = new Map<number, CsvRow>();
  for (const row of readCsvFile(filePath, ['date', 'precip_mm', 'temp_c', 'flow_m3s'])) {
    const dayNumber = Math.floor(readTime(row, 'date') / DAY_MS);
    const earlierRow = rowsByDayNumber.get(dayNumber);
    if (earlierRow) throw new Error(`Line ${row.line} repeats the date of line ${earlierRow.line}`);
    rowsByDayNumber.set(dayNumber, row);
  }
  const dayNumbers = [...rowsByDayNumber.keys()].sort((first, second) => first - second);
  const firstDayNumber = dayNumbers[0] ?? 0;
  const dayCount = (dayNumbers.at(-1) ?? -1) - firstDayNumber + 1;
  if (dayCount > MAX_DAY_COUNT)
    throw new Error(`${filePath} spans ${dayCount} days; the limit is ${MAX_DAY_COUNT}`);

  return Array.from({ length: dayCount }, (_, index) => {
    const row = rowsByDayNumber.get(firstDayNumber + index);
    return {
      date: new Date((firstDayNumber + index) * DAY_MS).toISOString().slice(0, 10),
      precipMm: row ? readAmount(row, 'precip_mm') : null,
      meanTempC: row ? readNumber(row, 'temp_c') : null,
      flowM3s: row ? readAmount(row, 'flow_m3s') : null,
    };
  });
}

function readAmount(row: CsvRow, column: string): number | null {
  const amount = readNumber(row, column);
  if (amount !== null && amount < 0)
    throw new Error(
      `Line ${row.line}: ${column} ${amount} is negative; leave a missing value empty`,
    );
  return amount;
}
