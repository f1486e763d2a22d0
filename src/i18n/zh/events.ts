import type { events as english } from '../en/events';
import type { Translation } from '../translation';

export const events: Translation<typeof english> = {
  station: '电站',
  value: '{{value}}，限值 {{limit}}',
  valueForDuration: '{{value}}，持续 {{duration}}，限值 {{limit}}',
  noDataSince: '自 {{time}} 起无数据',
  noDataYet: '尚未收到数据',
  clockAhead: '快了 {{duration}}',
  clockBehind: '慢了 {{duration}}',
  fleetOutageCause: '大量电站同时离线，问题很可能出在网络或服务器，而不在您的电站。',
  metrics: {
    temp: '温度',
    kw: '出力',
    kwh: '24 小时发电量',
    flow: '流量',
    level: '水位',
    soc: '储能电量',
    rain_mm: '小时雨量',
  },
  chart: {
    limit: '限值 {{value}}',
    total: '全站',
    unitMean: '各机组平均',
    unitBand: '各机组平均值，阴影为最低至最高。',
    event: '事件',
    measurement: '测量项',
    empty: '这段时间没有记录到数据。',
  },
  rule: {
    temp: {
      gt: {
        title: '{{subject}}温度过高',
        cause: '冷却水不足、轴承油位低或油质变差，或长时间满负荷运行。',
        checks: '冷却水流量和滤网\n轴承油位和油色\n有无异响或振动\n若温度继续上升，请降低出力',
      },
      lt: {
        title: '{{subject}}温度过低',
        cause: '机组在低温下长时间停机，或传感器故障。',
        checks: '厂房供暖\n冷却水管是否结冰\n温度传感器及其接线',
      },
    },
    kw: {
      gt: {
        title: '{{subject}}出力过高',
        cause: '出力设定过高，或水位偏高使出力增大。',
        checks: '出力设定和发电模式\n发电机温度\n导叶开度',
      },
      lt: {
        title: '{{subject}}出力过低',
        cause: '机组已停机、进水口堵塞或来水不足。',
        checks: '是否被定时任务或发电模式停机\n拦污栅上的树叶、树枝或冰\n水位\n并网情况',
      },
    },
    kwh: {
      gt: {
        title: '{{subject}}发电量超过限值',
        cause: '近 24 小时来水充足，或运行时间比计划长。',
        checks: '定时任务和发电模式\n上网和取水许可',
      },
      lt: {
        title: '{{subject}}发电量偏低',
        cause: '近 24 小时内有机组停机、进水口堵塞或来水不足。',
        checks: '“历史”中最近一天的数据\n是否有机组等待恢复\n拦污栅上的树叶、树枝或冰',
      },
    },
    flow: {
      gt: {
        title: '{{subject}}流量过大',
        cause: '导叶开度过大，或压力管道漏水。',
        checks: '出力是否随流量同步上升\n压力管道有无漏水\n导叶开度',
      },
      lt: {
        title: '{{subject}}流量过小',
        cause: '机组已停机、进水口堵塞或阀门未全开。',
        checks: '拦污栅上的树叶、树枝或冰\n进水闸门和主阀\n水位',
      },
    },
    level: {
      gt: {
        title: '水位偏高',
        cause: '来水量大于机组用水量。',
        checks: '是否有停机的机组可以开机\n溢洪道和闸门\n降雨预报',
      },
      lt: {
        title: '水位偏低',
        cause: '机组用水量大于来水量。',
        checks: '是否需要降低出力\n闸门是否开启或漏水\n上游有无堵塞',
      },
    },
    soc: {
      gt: {
        title: '储能电量偏高',
        cause: '储能持续充电而未放电。',
        checks: '发电模式及其目标\n电池温度',
      },
      lt: {
        title: '储能电量偏低',
        cause: '储能一直在弥补出力缺口，或未能充电。',
        checks: '目标是否超过来水能力\n储能变流器有无故障\n储能断路器',
      },
    },
    rain_mm: {
      gt: {
        title: '电站雨量较大',
        cause: '雨量计一小时雨量超过限值，河水可能快速上涨。',
        checks: '水位及上涨速度\n溢洪道和拦污栅\n出发前确认进站道路',
      },
      lt: {
        title: '电站雨量较小',
        cause: '天气干燥，或雨量计堵塞。',
        checks: '雨量计内有无树叶或昆虫\n水位',
      },
    },
  },
  levelNearMaximum: {
    title: '接近最高水位',
    cause: '来水量大于机组用水量，距最高水位不足 0.3 m。',
    checks: '是否有停机的机组可以开机\n溢洪道和闸门\n降雨预报',
  },
  levelAtMaximum: {
    title: '已达最高水位',
    cause: '洪水、机组停机，或溢洪道、进水口堵塞。',
    checks:
      '执行防汛预案，并通知下游人员\n溢洪道和闸门是否畅通\n是否有停机的机组可以开机\n坝顶过水时切勿上坝',
  },
  levelAtMinimum: {
    title: '已降至最低水位',
    cause: '机组用水量大于来水量，继续运行可能吸入空气而损坏。',
    checks: '停止仍在运行的机组\n闸门是否开启或漏水\n若水位骤降，请检查水位计',
  },
  unitFault: {
    title: '{{subject}}故障',
    message: '控制器报告故障',
    cause: '机组保护动作，常见原因有电网波动、过流、过速或过热。',
    checks: '控制屏上的故障代码\n电网电压和断路器\n轴承和冷却水\n查明原因后再在现场复位',
  },
  stationOffline: {
    title: '电站离线',
    cause: '网关断电或网络中断。机组可能仍在运行。',
    checks: '当地是否停电\n网关电源\n路由器、天线和 SIM 卡余额',
  },
  serverRestored: {
    title: '服务器已从备份恢复',
    message: '此前 {{duration}} 内的更改可能已丢失',
    cause: '检修锁定和各项设置已回到备份时的状态。在您恢复机组之前，发电模式和定时任务都不会开机。',
    checks: '正在检修的机组是否已上锁\n发电模式\n定时任务和告警规则',
  },
  clockError: {
    title: '网关时钟不准',
    cause: '网关时间丢失，多因断电且时钟电池耗尽。',
    checks: '网关的日期和时间\n时钟电池',
  },
  lateResult: {
    actions: {
      start: '开机',
      stop: '停机',
      set_output: '调节出力',
      other: '指令',
    },
    done: {
      title: '{{command}}已延迟执行',
      cause: '电站在指令超时后才回复，指令实际已执行。',
      checks: '机组当前状态是否符合预期\n电站的网络连接',
    },
    failed: {
      title: '{{command}}未执行',
      cause: '电站在指令超时后才回复，并报告执行失败。',
      checks: '重试前确认机组状态\n电站的网络连接',
    },
  },
  lowLevelStop: {
    title: '低水位自动停机',
    message: '由网关停机',
    cause: '网络中断期间水位降至停机水位，网关已停止机组。',
    checks: '水位\n电站的网络连接',
  },
  deviceUnreachable: {
    title: '控制器无响应',
    message: '已超过 1 分钟没有数据',
    cause: '网关在线，但电站的某台控制器或仪表没有响应。相关机组可能仍在运行。',
    checks: '控制器的电源\n连接网关的网线或 RS-485 线',
  },
  levelUnknownStop: {
    title: '无水位数据，已自动停机',
    message: '由网关停机',
    cause: '网络中断期间水位计 15 分钟无数据，网关已停止机组。',
    checks: '水位计及其接线\n电站的网络连接',
  },
  device: {
    cause: '此事件由电站现场控制器上报。',
    checks: '控制屏上的提示信息\n控制器手册中的相关说明',
  },
};
