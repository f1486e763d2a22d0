import type { Schemas } from '../api/types';
import type { IconName } from '../components/Icon';
import { formatNumber, formatQuantityParts, type QuantityKind } from '../format/quantities';
import { i18n } from '../i18n/i18n';
import type { Tone } from '../theme/tokens';

export type ReadingMetric = Schemas['ReadingSeries']['metric'];
export type AlarmMetric = ReadingMetric | 'kwh' | 'rain_mm';

interface MetricStyle {
  kind: QuantityKind;
  icon: IconName;
  tone: Tone;
  maxFractionDigits: number;
  /** The least range of a chart's axis, so that sensor noise does not look like a sharp change. */
  minAxisSpan: number;
}

export const METRICS: Record<AlarmMetric, MetricStyle> = {
  temp: {
    kind: 'temperature',
    icon: 'temperature-high',
    tone: 'temperature',
    maxFractionDigits: 1,
    minAxisSpan: 6,
  },
  kw: { kind: 'power', icon: 'bolt', tone: 'success', maxFractionDigits: 1, minAxisSpan: 20 },
  kwh: {
    kind: 'energy',
    icon: 'chart-column',
    tone: 'success',
    maxFractionDigits: 1,
    minAxisSpan: 20,
  },
  flow: { kind: 'flow', icon: 'droplet', tone: 'water', maxFractionDigits: 2, minAxisSpan: 0.2 },
  level: { kind: 'level', icon: 'water', tone: 'water', maxFractionDigits: 2, minAxisSpan: 0.2 },
  soc: {
    kind: 'percent',
    icon: 'battery-half',
    tone: 'storage',
    maxFractionDigits: 1,
    minAxisSpan: 10,
  },
  rain_mm: {
    kind: 'rain',
    icon: 'cloud-showers-heavy',
    tone: 'info',
    maxFractionDigits: 1,
    minAxisSpan: 2,
  },
};

/** More lines than this are unreadable on a phone, so the units are drawn together instead. */
export const UNIT_COLORS = ['temperature', 'info', 'storage'] as const;

export function isAlarmMetric(name: string | undefined): name is AlarmMetric {
  return name !== undefined && Object.keys(METRICS).includes(name);
}

/** True for a metric that each unit has, and false for one of the whole station. */
export function isUnitMetric(metric: AlarmMetric): metric is 'temp' | 'kw' | 'kwh' | 'flow' {
  return metric === 'temp' || metric === 'kw' || metric === 'kwh' || metric === 'flow';
}

export function isTotalMetric(metric: AlarmMetric): boolean {
  return metric === 'kwh' || metric === 'rain_mm';
}

export function getMetricUnit(metric: AlarmMetric): string {
  return formatQuantityParts(METRICS[metric].kind, 0).unit;
}

/** Keeps the fraction that a readout rounds away, so that 70.1 does not read as its limit of 70. */
export function formatMetricValue(metric: AlarmMetric, value: number | undefined): string {
  const digits = formatNumber(value, METRICS[metric].maxFractionDigits);
  return `${metric === 'level' ? digits : digits.replace(/\.?0+$/, '')} ${getMetricUnit(metric)}`;
}

/** A rule's duration without rounding: `10 s`, `90 s`, `5 min` or `2 h`. */
export function formatRuleDuration(durationS: number): string {
  if (durationS % 3600 === 0) return i18n.t('format.duration.hours', { value: durationS / 3600 });
  if (durationS % 60 === 0) return i18n.t('format.duration.minutes', { value: durationS / 60 });
  return i18n.t('format.duration.seconds', { value: durationS });
}
