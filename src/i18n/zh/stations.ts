import type { stations as english } from '../en/stations';
import type { Translation } from '../translation';

export const stations: Translation<typeof english> = {
  title: '电站',
  add: '添加电站',
  search: '搜索电站',
  totals: '当前 {{power}} · 今日 {{energy}}',
  totalPower: '当前 {{power}}',
  outputNow: '当前出力',
  lastOutput: '最近一次出力',
  ofRated: '/ {{rated}}',
  today: '今日',
  units: '运行机组',
  runningUnits: '{{running}} / {{total}}',
  storage: '储能',
  level: '水位',
  spokenLive: '出力 {{power}}。今日发电 {{energy}}。{{total}} 台机组中 {{running}} 台运行。',
  spokenAlarm: '告警：{{level}}。',
  empty: {
    title: '添加您的第一座电站',
    message: '输入网关标签上的序列号，即可自动识别机组。',
  },
  emptyServed: {
    title: '还没有服务的电站',
    message: '业主输入贵公司的服务码后，电站就会显示在这里。',
  },
};
