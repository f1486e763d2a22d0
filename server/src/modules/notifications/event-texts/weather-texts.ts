import type { LocalizedText } from '../localized-text.js';
import type { EventTextMap } from './event-text-map.js';

function formatDate(date: string): LocalizedText {
  const options = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  return {
    en: new Date(date).toLocaleDateString('en-GB', options),
    zh: new Date(date).toLocaleDateString('zh-CN', options),
  };
}

export const weatherTexts: EventTextMap = {
  heavy_rain_forecast: ({ date, precipMm }) => ({
    en: `Heavy rain expected on ${formatDate(date).en}: ${Math.round(precipMm)} mm.`,
    zh: `预计${formatDate(date).zh}有暴雨，雨量 ${Math.round(precipMm)} mm。`,
  }),
  high_inflow_forecast: ({ date, inflowM3s }) => ({
    en: `High inflow expected on ${formatDate(date).en}: about ${inflowM3s.toFixed(1)} m³/s.`,
    zh: `预计${formatDate(date).zh}来水较大，约 ${inflowM3s.toFixed(1)} m³/s。`,
  }),
  level_maximum_forecast: ({ date, threshold }) => ({
    en: `The water may reach its maximum of ${threshold} m on ${formatDate(date).en}.`,
    zh: `水位可能在${formatDate(date).zh}达到最高水位 ${threshold} m。`,
  }),
  level_minimum_forecast: ({ date, threshold }) => ({
    en: `At this output, the water may fall to its minimum of ${threshold} m on ${formatDate(date).en}.`,
    zh: `按当前出力，水位可能在${formatDate(date).zh}降至最低水位 ${threshold} m。`,
  }),
};
