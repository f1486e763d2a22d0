import type { alarmRules as english } from '../en/alarmRules';
import type { Translation } from '../translation';

export const alarmRules: Translation<typeof english> = {
  title: '告警规则',
  add: '添加规则',
  addTitle: '新建规则',
  editTitle: '编辑规则',
  saved: '规则已保存',
  deleted: '规则已删除',
  empty: {
    title: '还没有规则',
    message: '规则会监视一项数据，超过您设定的限值时提醒您。',
  },
  templates: {
    label: '从模板开始',
    hotUnit: '机组温度过高',
    lowOutput: '出力下降',
    highLevel: '水位上涨',
    lowCharge: '储能电量不足',
    heavyRain: '强降雨',
  },
  builtIn: {
    title: '始终开启',
    message: '电站离线、机组故障、水位接近或达到限值、储能电量低于 10 % 时，都会提醒您。',
  },
  sentence: {
    full: '当{{subject}}{{condition}}时，{{action}}。',
    actions: {
      info: '记录一条事件',
      warning: '发出警告',
      critical: '发出严重告警',
    },
    unitSubjects: {
      temp: '{{unit}}的温度',
      kw: '{{unit}}的出力',
      kwh: '{{unit}}近 24 小时的发电量',
      flow: '{{unit}}的流量',
    },
    stationSubjects: {
      temp: '任一机组的温度',
      kw: '全站总出力',
      kwh: '全站近 24 小时发电量',
      flow: '全站总流量',
      level: '水位',
      soc: '储能电量',
      rain_mm: '最近一小时雨量',
    },
    immediate: {
      gt: '高于 {{value}} ',
      lt: '低于 {{value}} ',
    },
    lasting: {
      gt: '持续 {{duration}}高于 {{value}} ',
      lt: '持续 {{duration}}低于 {{value}} ',
    },
    removedUnit: '已移除机组',
  },
  form: {
    metric: '监视项',
    unit: '适用范围',
    anyUnit: '任一机组',
    wholeStation: '全站合计',
    op: '比较方式',
    ops: {
      gt: '高于',
      lt: '低于',
    },
    threshold: '限值',
    duration: '持续时间',
    seconds: '秒',
    durationHint: '0 表示立即告警。',
    level: '级别',
    levelHints: {
      info: '仅记录，不发送通知。',
      warning: '在免打扰时段之外通知您。',
      critical: '任何时间都会通知您。',
    },
    editNotice: '保存修改会清除此规则的当前告警；若仍满足新规则，会再次告警。',
    missing: '此规则已被删除',
  },
  delete: {
    button: '删除规则',
    title: '删除此规则？',
    message: '其当前告警将被清除，历史事件仍会保留。',
  },
};
