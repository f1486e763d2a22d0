import type { format as english } from '../en/format';
import type { Translation } from '../translation';

export const format: Translation<typeof english> = {
  noValue: '无数据',
  spokenUnits: {
    kW: '{{value}} 千瓦',
    kWh: '{{value}} 千瓦时',
    MWh: '{{value}} 兆瓦时',
    GWh: '{{value}} 吉瓦时',
    'm³/s': '{{value}} 立方米每秒',
    '°C': '{{value}} 摄氏度',
    m: '{{value}} 米',
    mm: '{{value}} 毫米',
    '%': '百分之 {{value}}',
  },
  patterns: {
    dayMonth: 'M月d日',
    dayMonthYear: 'yyyy年M月d日',
    long: 'M月d日',
    month: 'M月',
    monthShort: 'M月',
    monthNarrow: 'M',
    monthYear: 'yyyy年M月',
    year: 'yyyy年',
    weekday: 'EEEE',
    weekdayShort: 'EEE',
    weekdayNarrow: 'EEEEE',
  },
  duration: {
    seconds: '{{value}} 秒',
    minutes: '{{value}} 分钟',
    hours: '{{value}} 小时',
    days_other: '{{count}} 天',
  },
  justNow: '刚刚',
  ago: '{{duration}}前',
  freshness: {
    live: '实时 · {{age}}',
    connecting: '正在更新…',
    stationOffline: '离线 · 最后在线 {{time}}',
    neverSeen: '离线 · 暂无数据',
    phoneOffline: '无连接 · 截至 {{time}}',
    phoneOfflineWithoutData: '无连接',
  },
};
