import type { HistorySelection } from '../../api/history';
import { i18n } from '../../i18n/i18n';

/** At 4 bytes a character, this stays under the file systems' limit of 255 bytes. */
const MAX_STATION_NAME_LENGTH = 40;
/** Every ASCII character but letters and digits, C1 controls, and invisible formatting characters. */
const UNSAFE_CHARACTERS = /(?:[^\w\u00C0-\uFFFF]|[\u2000-\u206F\u3000\uFEFF])+/g;

/** `Stone-Creek_Energy_Month_2026-12-01.csv`. */
export function createCsvFileName(stationName: string, selection: HistorySelection): string {
  const { metric, range, date } = selection;
  const safeName = [...stationName.replace(UNSAFE_CHARACTERS, '-')]
    .slice(0, MAX_STATION_NAME_LENGTH)
    .join('')
    .replace(/^-|-$/g, '');
  const labels = [i18n.t(`history.metrics.${metric}`), i18n.t(`history.ranges.${range}`)];
  return `${[safeName, ...labels, date].filter(Boolean).join('_')}.csv`;
}
