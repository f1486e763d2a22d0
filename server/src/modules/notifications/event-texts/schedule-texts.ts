import type { UnitAction } from '../../commands/command-rules.js';
import type { RunFailureReason } from '../../schedules/tables.js';
import type { LocalizedText } from '../localized-text.js';
import type { EventTextMap } from './event-text-map.js';

const ACTION_NAMES: Record<UnitAction, LocalizedText> = {
  start: { en: 'start', zh: '开机' },
  stop: { en: 'stop', zh: '停机' },
  set_output: { en: 'output change', zh: '调节出力' },
};

const REASON_TEXTS: Record<RunFailureReason, LocalizedText> = {
  missed: { en: 'The server was down at that time.', zh: '当时服务器未运行。' },
  level_low: { en: 'The water is at its minimum level.', zh: '水位已降至最低水位。' },
  station_offline: { en: 'The station was offline.', zh: '电站离线。' },
  unit_offline: { en: 'The unit wasn’t reporting.', zh: '机组没有上报数据。' },
  unit_in_fault: { en: 'The unit is in fault.', zh: '机组故障。' },
  unit_in_local_control: { en: 'The unit is under local control.', zh: '机组处于现地控制。' },
  unit_locked_out: { en: 'The unit is locked out.', zh: '机组已上锁。' },
  unit_not_running: { en: 'The unit wasn’t running.', zh: '机组未在运行。' },
  unit_awaits_resume: { en: 'The unit is waiting for you to resume it.', zh: '机组等待您恢复。' },
  output_below_minimum: {
    en: 'The output is below the unit’s minimum.',
    zh: '出力低于机组的最小出力。',
  },
  command_open: { en: 'Another command was in progress.', zh: '另一条指令正在执行。' },
  command_failed: { en: 'The station couldn’t carry it out.', zh: '电站未能执行。' },
  command_timeout: {
    en: 'The station didn’t answer. Check the unit.',
    zh: '电站无响应，请检查机组。',
  },
  superseded: { en: 'A Stop replaced it.', zh: '已被停机指令取代。' },
  internal_error: { en: 'The server ran into a problem.', zh: '服务器出现问题。' },
};

export const scheduleTexts: EventTextMap = {
  schedule_failed: ({ action, time, reason }) => {
    const name = ACTION_NAMES[action];
    const reasonText = REASON_TEXTS[reason];
    return {
      en: `The ${time} ${name.en} failed. ${reasonText.en}`,
      zh: `${time} 的定时${name.zh}失败。${reasonText.zh}`,
    };
  },
};
