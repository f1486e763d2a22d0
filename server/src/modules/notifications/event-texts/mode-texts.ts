import type { EventTextMap } from './event-text-map.js';

export const modeTexts: EventTextMap = {
  mode_level_stale: () => ({
    en: 'No water level. Outputs are held, and the units stop after 15 minutes without one.',
    zh: '没有水位数据。出力保持不变，15 分钟后仍无数据将停机。',
  }),
  mode_shortfall: ({ shortfallKw, targetKw }) => ({
    en: `The remaining units are ${shortfallKw} kW short of the ${targetKw} kW target.`,
    zh: `其余机组距 ${targetKw} kW 的目标还差 ${shortfallKw} kW。`,
  }),
  mode_command_failed: () => ({
    en: 'A command failed four times. The unit is left out of the mode until you resume it.',
    zh: '指令连续四次失败，该机组已退出自动运行，需手动恢复。',
  }),
  mode_storage_failed: () => ({
    en: 'The storage isn’t following commands, so the mode has stopped using it.',
    zh: '储能未执行指令，发电模式已暂停使用储能。',
  }),
};
