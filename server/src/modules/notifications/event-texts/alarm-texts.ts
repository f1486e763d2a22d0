import type { AlarmMetric } from '../../events/event-codes.js';
import type { LocalizedText } from '../localized-text.js';
import type { EventTextMap } from './event-text-map.js';

const METRICS: Record<AlarmMetric, LocalizedText & { unit: string }> = {
  temp: { en: 'Temperature', zh: '温度', unit: '°C' },
  kw: { en: 'Output', zh: '出力', unit: 'kW' },
  kwh: { en: 'Energy in the last 24 hours', zh: '近 24 小时发电量', unit: 'kWh' },
  flow: { en: 'Water flow', zh: '流量', unit: 'm³/s' },
  level: { en: 'Water level', zh: '水位', unit: 'm' },
  soc: { en: 'Storage charge', zh: '储能电量', unit: '%' },
  rain_mm: { en: 'Rain in the last hour', zh: '近一小时降雨量', unit: 'mm' },
};

const formatValue = (value: number, metric: AlarmMetric) =>
  `${Number(value.toFixed(2))} ${METRICS[metric].unit}`;
const formatLevel = (levelM: number) => formatValue(levelM, 'level');

export const alarmTexts: EventTextMap = {
  rule_triggered({ metric, op, value, threshold }) {
    const { en, zh } = METRICS[metric];
    const [reading, limit] = [formatValue(value, metric), formatValue(threshold, metric)];
    return {
      en: `${en} is ${reading}, ${op === 'gt' ? 'above' : 'below'} ${limit}.`,
      zh: `${zh}为 ${reading}，${op === 'gt' ? '高于' : '低于'} ${limit}。`,
    };
  },
  level_near_maximum: ({ value, threshold }) => ({
    en: `The water is at ${formatLevel(value)}, close to the maximum of ${formatLevel(threshold)}.`,
    zh: `水位 ${formatLevel(value)}，接近最高水位 ${formatLevel(threshold)}。`,
  }),
  level_at_maximum: ({ value, threshold }) => ({
    en: `The water is at ${formatLevel(value)} and has reached the maximum of ${formatLevel(threshold)}.`,
    zh: `水位 ${formatLevel(value)}，已达到最高水位 ${formatLevel(threshold)}。`,
  }),
  level_at_minimum: ({ value, threshold }) => ({
    en: `The water is at ${formatLevel(value)} and has reached the minimum of ${formatLevel(threshold)}.`,
    zh: `水位 ${formatLevel(value)}，已降至最低水位 ${formatLevel(threshold)}。`,
  }),
  storage_charge_low: ({ value }) => ({
    en: `The storage charge is down to ${formatValue(value, 'soc')}.`,
    zh: `储能电量仅剩 ${formatValue(value, 'soc')}。`,
  }),
  unit_fault: () => ({ en: 'The unit reports a fault.', zh: '机组发生故障。' }),
  station_offline: ({ offlineMinutes }) => ({
    en: `The station has been offline for ${offlineMinutes} minutes.`,
    zh: `电站已离线 ${offlineMinutes} 分钟。`,
  }),
};
