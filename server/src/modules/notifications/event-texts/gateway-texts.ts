import type { LocalizedText } from '../localized-text.js';
import type { EventTextMap } from './event-text-map.js';

export const gatewayTexts: EventTextMap = {
  gateway_clock_error: () => ({ en: 'The gateway’s clock is wrong.', zh: '网关时钟有误。' }),
  command_late_result: () => ({
    en: 'A command that had timed out was carried out after all. Check the unit.',
    zh: '一条已超时的指令最终已执行，请检查机组。',
  }),
};

/** The device events that the gateway program raises itself. */
export const GATEWAY_PROGRAM_TEXTS = new Map<string, LocalizedText>(
  Object.entries({
    gateway_low_level_stop: {
      en: 'The water is at the stop level, so the gateway keeps the units stopped.',
      zh: '水位已降至停机水位，网关保持机组停机。',
    },
    gateway_device_unreachable: {
      en: 'The gateway gets no answer from a controller or meter.',
      zh: '网关无法与控制器或仪表通信。',
    },
    gateway_level_unknown_stop: {
      en: 'No water level for 15 minutes, so the gateway keeps the units stopped.',
      zh: '已有 15 分钟没有水位数据，网关保持机组停机。',
    },
  }),
);
