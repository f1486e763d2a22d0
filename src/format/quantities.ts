import { i18n } from '../i18n/i18n';

export const MISSING_VALUE = '–';

const QUANTITY_FORMATS = {
  power: { unit: 'kW', fractionDigits: 0 },
  energy: { unit: 'kWh', fractionDigits: 0 },
  flow: { unit: 'm³/s', fractionDigits: 1 },
  temperature: { unit: '°C', fractionDigits: 0 },
  level: { unit: 'm', fractionDigits: 2 },
  rain: { unit: 'mm', fractionDigits: 0 },
  percent: { unit: '%', fractionDigits: 0 },
} as const;

const MWH_THRESHOLD_KWH = 100_000;
const GWH_THRESHOLD_KWH = 100_000_000;

export type QuantityKind = keyof typeof QUANTITY_FORMATS;
type Measurement = number | null | undefined;

/** The number and its unit are separate because screens set them in different sizes. */
export interface Quantity {
  value: string;
  unit: (typeof QUANTITY_FORMATS)[QuantityKind]['unit'] | 'MWh' | 'GWh';
}

/** English and Chinese share one notation: `1,250.5`. */
export function formatNumber(value: Measurement, fractionDigits = 0): string {
  if (value == null || !Number.isFinite(value)) return MISSING_VALUE;
  const digits = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(digits) !== 0 ? '-' : '';
  return sign + digits.replace(/^\d+/, integer => integer.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatQuantityParts(kind: QuantityKind, value: Measurement): Quantity {
  if (value != null && kind === 'energy' && Math.abs(value) >= MWH_THRESHOLD_KWH) {
    return Math.abs(value) >= GWH_THRESHOLD_KWH
      ? { value: formatNumber(value / 1e6, 1), unit: 'GWh' }
      : { value: formatNumber(value / 1e3, 1), unit: 'MWh' };
  }
  const { unit, fractionDigits } = QUANTITY_FORMATS[kind];
  // The smallest units pass under 1 m³/s, where one fraction digit would hide every change.
  const isSmallFlow = kind === 'flow' && value != null && value > 0 && value < 1;
  return { value: formatNumber(value, isSmallFlow ? 2 : fractionDigits), unit };
}

/** `842 kW`, or a dash alone for a missing value. */
export function formatQuantity(kind: QuantityKind, measurement: Measurement): string {
  const { value, unit } = formatQuantityParts(kind, measurement);
  return value === MISSING_VALUE ? value : `${value} ${unit}`;
}

/** `842 kilowatts`, for accessibility labels. */
export function formatSpokenQuantity(kind: QuantityKind, measurement: Measurement): string {
  const { value, unit } = formatQuantityParts(kind, measurement);
  if (value === MISSING_VALUE) return i18n.t('format.noValue');
  return i18n.t(`format.spokenUnits.${unit}`, { value });
}
