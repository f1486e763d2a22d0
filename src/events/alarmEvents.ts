import type { StationEvent } from '../api/events';
import { formatDateTime } from '../format/times';
import { i18n } from '../i18n/i18n';
import {
  getNumberParameter,
  getTextParameter,
  type EventDescribers,
  type EventDescription,
} from './eventDescription';
import {
  formatMetricValue,
  formatRuleDuration,
  isAlarmMetric,
  METRICS,
  type AlarmMetric,
} from './metrics';

/** Rainfall and energy are not stored per reading, so a related measurement is shown. */
function selectChart(metric: AlarmMetric, limit: number | undefined): EventDescription['chart'] {
  if (metric === 'rain_mm') return { metric: 'level' };
  if (metric === 'kwh') return { metric: 'kw' };
  return { metric, limit };
}

function describeExcursion(event: StationEvent, metric: AlarmMetric) {
  const threshold = getNumberParameter(event, 'threshold');
  const durationS = getNumberParameter(event, 'durationS') ?? 0;
  const values = {
    value: formatMetricValue(metric, getNumberParameter(event, 'value')),
    limit: formatMetricValue(metric, threshold),
    duration: formatRuleDuration(durationS),
  };
  return {
    icon: METRICS[metric].icon,
    message: i18n.t(durationS > 0 ? 'events.valueForDuration' : 'events.value', values),
    chart: selectChart(metric, threshold),
    relatedScreen: metric === 'level' || metric === 'rain_mm' ? ('Weather' as const) : undefined,
  };
}

function describeRuleEvent(event: StationEvent): EventDescription {
  const metric = getTextParameter(event, 'metric');
  if (!isAlarmMetric(metric)) return { icon: 'bell', title: event.text };
  const op = event.parameters.op === 'lt' ? 'lt' : 'gt';
  const subject = event.unitName ?? i18n.t('events.station');
  return {
    ...i18n.t(`events.rule.${metric}.${op}`, { returnObjects: true, subject }),
    ...describeExcursion(event, metric),
  };
}

function describeOfflineEvent(event: StationEvent): EventDescription {
  const lastSeenAt = getTextParameter(event, 'lastSeenAt');
  const texts = i18n.t('events.stationOffline', { returnObjects: true });
  return {
    ...texts,
    icon: 'link-slash',
    message: lastSeenAt
      ? i18n.t('events.noDataSince', {
          time: formatDateTime(lastSeenAt, event, Date.parse(event.ts)),
        })
      : i18n.t('events.noDataYet'),
    cause: event.parameters.fleetWide ? i18n.t('events.fleetOutageCause') : texts.cause,
  };
}

export const ALARM_EVENTS: EventDescribers = {
  rule_triggered: describeRuleEvent,
  station_offline: describeOfflineEvent,
  level_near_maximum: event => ({
    ...i18n.t('events.levelNearMaximum', { returnObjects: true }),
    ...describeExcursion(event, 'level'),
  }),
  level_at_maximum: event => ({
    ...i18n.t('events.levelAtMaximum', { returnObjects: true }),
    ...describeExcursion(event, 'level'),
  }),
  level_at_minimum: event => ({
    ...i18n.t('events.levelAtMinimum', { returnObjects: true }),
    ...describeExcursion(event, 'level'),
  }),
  storage_charge_low: event => ({
    ...i18n.t('events.rule.soc.lt', { returnObjects: true }),
    ...describeExcursion(event, 'soc'),
    icon: 'battery-quarter',
  }),
  unit_fault: event => ({
    ...i18n.t('events.unitFault', { returnObjects: true, subject: event.unitName }),
    icon: 'circle-exclamation',
    chart: { metric: 'kw' },
  }),
};
