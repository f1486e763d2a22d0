import type { Schemas } from '../api/types';
import { MISSING_VALUE } from './quantities';

export type SiteReadingCode = Schemas['SiteReadingCode'];

export const SITE_READING_UNITS: Record<SiteReadingCode, string> = {
  bearing_temperature_c: '°C',
  winding_temperature_c: '°C',
  vibration_mm_s: 'mm/s',
  oil_pressure_mpa: 'MPa',
  insulation_resistance_megohm: 'MΩ',
  water_level_m: 'm',
  energy_meter_kwh: 'kWh',
};

export const SITE_READING_CODES = Object.keys(SITE_READING_UNITS) as SiteReadingCode[];

/** Not rounded: the technician chose the precision. */
export function formatSiteReading(code: SiteReadingCode, value: number | null): string {
  return value === null ? MISSING_VALUE : `${value} ${SITE_READING_UNITS[code]}`;
}
