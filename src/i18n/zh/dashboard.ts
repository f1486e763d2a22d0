import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  title: '电站',
  edit: '编辑电站',
  stationOffline: {
    title: '电站已离线',
    message: '以下是最后一次收到的数据。机组可能仍在运行，恢复连接前无法远程控制。',
  },
  generatedToday: '今日发电量',
  generatedOn: '{{date}}发电量',
  level: '水位',
  sections: { generation: '发电', water: '水情', waterAndStorage: '水情与储能' },
  runningUnits: '{{running}} / {{total}} 台运行',
  week: {
    label: '近 7 天发电量',
    incomplete: '虚线柱：部分数据缺失',
    firstDay: '明天起显示每日图表',
    loadFailed: '无法加载近 7 天数据，请下拉重试。',
  },
  spokenUnit: '{{name}}，{{state}}。出力 {{power}}，流量 {{flow}}，温度 {{temperature}}。',
  localControl: '现地控制',
  storage: {
    title: '储能',
    idle: '待机',
    charging: '充电中 {{power}}',
    discharging: '放电中 {{power}}',
    fault: '故障',
    unknown: '暂无数据',
    stored: '{{stored}} / {{capacity}}',
  },
  diagram: {
    maximum: '最高 {{level}}',
    minimum: '最低 {{level}}',
    grid: '上网 {{power}}',
    gridImport: '下网 {{power}}',
    spill: '弃水 {{flow}}',
    spoken:
      '电站示意图。水位 {{level}}，限值 {{minimum}} 至 {{maximum}}。发电流量 {{flow}}。上网功率 {{power}}。',
  },
};
