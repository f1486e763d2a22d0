import type { diagnosis as english } from '../en/diagnosis';
import type { Translation } from '../translation';

export const diagnosis: Translation<typeof english> = {
  title: '远程诊断',
  link: {
    title: '查找原因',
    subtitle: '可能原因、曲线和事件经过',
  },
  causesTitle: '可能原因',
  confidence: {
    likely: '很可能',
    possible: '有可能',
  },
  disclaimer: '以上仅根据监测数据推断。请到现场确认，作业前务必隔离机组。',
  noCause: {
    title: '数据未指向明确原因',
    message: '已有的监测数据无法解释这条告警，需要到现场查看。',
  },
  notAssessed: {
    title: '此类事件不做原因分析',
    message: '下方是当时的数据和事件。',
  },
  charts: {
    title: '告警前后',
    span: '时间范围',
    spans: {
      close: '近看',
      day: '一天',
      week: '一周',
    },
    resolutions: {
      raw: '原始读数。',
      '5m': '5 分钟平均值。',
      hour: '小时平均值。',
    },
    hint: '在图上左右拖动，可查看同一时刻的各项数据。',
    alarm: '告警',
    usual: '同负荷正常值',
    sisters: '其他运行机组的最高值',
  },
  comparison: {
    title: '当时各机组对比',
    load: '负荷 {{load}}',
    usual: '正常 {{usual}}',
    waterUse: '每度电耗水较前几天 {{change}}',
    noNormal: '暂无正常值',
  },
  timeline: {
    title: '指令与事件',
    thisAlarm: '本告警',
    empty: '这段时间没有指令或其他事件。',
    mode: '模式切换为{{mode}}',
    charge: '储能以 {{power}} 充电',
    discharge: '储能以 {{power}} 放电',
  },
  causes: {
    temperature_sensor: {
      title: '温度传感器或接线故障',
      checks: '用手持测温仪测量实际温度\n传感器的电缆和端子',
    },
    gradual_cooling_loss: {
      title: '该机组冷却效果逐渐变差',
      checks:
        '冷却器、滤网和空气过滤器是否积沙积尘\n轴承油位、油色和使用时间\n轴承处有无异响或振动',
    },
    sudden_cooling_loss: {
      title: '该机组冷却或润滑中断',
      checks: '冷却水阀门、水泵和风扇\n油位及有无漏油\n若温度继续上升，请降低出力',
    },
    unit_cooling: {
      title: '该机组冷却或轴承有问题',
      checks: '冷却水流量和滤网\n轴承油位和油色',
    },
    shared_cooling: {
      title: '各机组共用的冷却系统有问题',
      checks: '公用冷却水取水口、水泵和滤水器\n厂房风机和通风口',
    },
    friction: {
      title: '轴承或密封摩擦增大',
      checks: '振动和异响\n轴系对中和密封',
    },
    high_load: {
      title: '负荷较高',
      checks: '降低出力后温度是否回落\n其他机组能否分担负荷',
    },
    hot_weather: {
      title: '天气炎热',
      checks: '厂房风机和通风口',
    },
    limit_too_low: {
      title: '告警限值处于正常范围内',
      checks: '修改规则前，先核对厂家的温度限值',
    },
    controller_report: {
      title: '控制器报告了问题',
      checks: '在控制器日志和手册中查阅该信息\n排除原因后再复位',
    },
    grid_disturbance: {
      title: '电网故障或公用保护动作',
      checks: '电网电压及电网公司的通知\n主断路器和变压器保护',
    },
    overload: {
      title: '过负荷',
      checks: '调速器的出力限制\n过流保护的动作记录',
    },
    overheating: {
      title: '过热',
      checks: '冷却水和轴承油\n冷却后再启动',
    },
    recent_command: {
      title: '此前刚执行的指令',
      checks: '导叶、调速器和断路器是否卡涩',
    },
    low_water: {
      title: '水量不足',
      checks: '进水口水位\n进水口是否吸入空气',
    },
    level_sensor: {
      title: '水位计故障或涌浪',
      checks: '立即查看水尺上的实际水位\n传感器处有无杂物或结冰',
    },
    heavy_rain: {
      title: '强降雨',
      checks: '溢洪道和闸门是否畅通\n降雨预报及下游人员安全',
    },
    idle_units: {
      title: '机组用水量偏少',
      checks: '能否增开机组\n溢洪道和闸门是否畅通',
    },
    inflow_above_capacity: {
      title: '来水超过机组过流能力',
      checks: '溢洪道和闸门是否畅通\n上游水库是否泄水',
    },
    outflow_above_inflow: {
      title: '机组用水量大于来水量',
      checks: '是否降低出力或改为按水位运行\n引水渠有无堵塞或闸门未关',
    },
    water_loss: {
      title: '闸门未关或漏水',
      checks: '泄水闸和冲沙闸\n渠道和压力管道有无漏水',
    },
    unit_tripped: {
      title: '有机组处于故障状态',
      checks: '该机组的告警\n故障排除后恢复该机组',
    },
    output_command: {
      title: '指令改变了出力',
      checks: '该指令是否符合预期\n定时任务和发电模式',
    },
    intake_blocked: {
      title: '拦污栅或进水口堵塞',
      checks: '拦污栅上有无树叶、木头或冰\n进水阀和导叶',
    },
    efficiency_loss: {
      title: '水头损失或水轮机磨损',
      checks: '拦污栅和尾水位\n转轮有无杂物或磨损',
    },
    storage_discharged: {
      title: '储能持续放电',
      checks: '电站目标出力和发电模式\n储能自身的放电下限',
    },
    no_surplus: {
      title: '出力不足，无法充电',
      checks: '能否增开机组',
    },
    storage_refused: {
      title: '储能未执行指令',
      checks: '变流器的显示和断路器\n与网关之间的通信线',
    },
    charge_reading: {
      title: '电量读数有误或电池簇掉线',
      checks: '电池管理系统的显示\n各电池簇的断路器',
    },
    fleet_outage: {
      title: '网络或服务器故障',
      checks: '请稍候，网关会保存数据并在恢复后补传',
    },
    link_failure: {
      title: '仅通信中断',
      checks: '路由器、天线和 SIM 卡余额',
    },
    unstable_link: {
      title: '通信不稳定',
      checks: '信号强度和天线\n路由器电源',
    },
    site_power_loss: {
      title: '电站失电',
      checks: '电站处的电网电压\n网关的备用电池',
    },
    storm_damage: {
      title: '暴雨损坏线路或基站',
      checks: '联系现场人员\n电网和通信运营商的故障通知',
    },
  },
  evidence: {
    above_normal: '当时为 {{tempC}}，同负荷下通常为 {{normalTempC}}',
    near_normal: '当时为 {{tempC}}，同负荷下的正常值为 {{normalTempC}}',
    warm_duration: '此前已持续偏高 {{durationMs}}',
    sister_excess: '{{unitName}}与自身正常值相差 {{excessC}}',
    warmer_than_sister: '当时为 {{tempC}}，而负荷相近或更高的{{unitName}}为 {{sisterTempC}}',
    temperature_step: '读数在 {{durationMs}}内从 {{fromC}} 跳到 {{toC}}，机器不可能变化这么快',
    impossible_temperature: '{{tempC}} 的读数超出可能范围',
    stuck_temperature: '负荷变化时，读数一直停在 {{tempC}}',
    water_use: '{{unitName}}每度电耗水比前几天多 {{changePct}}',
    load: '当时出力为额定功率的 {{loadPct}}',
    air_temperature: '前一天平均气温为 {{airTempC}}',
    limit_near_normal: '限值为 {{limitC}}，而同负荷下通常为 {{normalTempC}}',
    device_event: '控制器信息：“{{text}}”',
    simultaneous_trips: '2 分钟内有 {{unitCount}} 台机组跳闸',
    unit_fault: '{{unitName}}已故障 {{durationMs}}',
    command: '{{unitName}}在 {{durationMs}}前收到“{{action}}”指令',
    failed_commands: '6 小时内失败或超时的储能指令：{{commandCount}} 条',
    level_near_minimum: '当时水位 {{levelM}}，最低水位为 {{minimumM}}',
    level_change: '水位在 {{durationMs}}内从 {{fromM}} 变为 {{toM}}',
    level_step: '读数在 {{durationMs}}内从 {{fromM}} 跳到 {{toM}}',
    rain: '此前 24 小时降雨 {{rainMm}}',
    station_output: '全站出力 {{outputKw}}，额定 {{ratedKw}}',
    flow_drop: '流量在 {{durationMs}}内从 {{fromM3s}} 降至 {{toM3s}}',
    charge_change: '电量在 {{durationMs}}内从 {{fromPct}} 降至 {{toPct}}',
    charge_step: '读数在 {{durationMs}}内从 {{fromPct}} 跳到 {{toPct}}',
    fleet_outage: '大部分电站同时离线',
    buffered_readings: '网关一直在采集，事后补传了离线期间的 {{readingCount}} 条数据',
    previous_outages: '此前一周已离线 {{outageCount}} 次',
    output_collapse: '失联前有机组跳闸，出力从 {{fromKw}} 变为 {{toKw}}',
  },
};
