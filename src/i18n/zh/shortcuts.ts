import type { shortcuts as english } from '../en/shortcuts';
import type { Translation } from '../translation';

export const shortcuts: Translation<typeof english> = {
  mode: '模式',
  schedules: '定时',
  history: '历史',
  alarms: '告警',
  repair: '报修',
};
