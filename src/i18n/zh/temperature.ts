import type { temperature as english } from '../en/temperature';
import type { Translation } from '../translation';

export const temperature: Translation<typeof english> = {
  excess: '自{{since}}起，比同负荷下的正常温度高 {{excess}}',
  spokenAlarm: '温度告警。',
  aboveNormal: {
    title: '{{unit}}温度高于平常',
    cause: '冷却器或滤网逐渐堵塞，或轴承磨损。这是提前预警，机组会继续运行。',
    checks: '冷却水流量、滤网和空气过滤器\n轴承油位和油色\n有无异响或振动',
  },
  sensorFault: {
    title: '请检查{{unit}}的温度传感器',
    cause: '传感器损坏或接线松动。修复之前，这里无法发现该机组过热。',
    checks: '传感器的接线和端子\n用手持测温仪测量实际温度',
  },
  faults: {
    stuck: '负荷已变化，读数却停在 {{temperature}}',
    impossible: '读数为 {{temperature}}，超出可能范围',
  },
  status: {
    title: '正常温度',
    usual: '此负荷下通常为 {{temperature}}',
    learningTitle: '正在学习正常温度',
    learning: '已运行 {{hours}} / {{total}} 小时，完成后可对缓慢过热提前预警。',
    relearning: '维修或更换后正在重新学习：已运行 {{hours}} / {{total}} 小时',
    aboveNormal: '根据该机组以往的数据得出',
    normal: '最近几小时没有持续升温',
    unknownLoad: '机组在以往运行过的负荷下运行时显示',
    sensorFault: '传感器恢复之前暂停监测',
  },
};
