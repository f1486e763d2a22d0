import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: '通知',
  channels: {
    critical: '严重告警',
    warning: '警告',
    updates: '工单、对话和资讯',
    connection: '后台连接',
  },
  backgroundConnection: { title: 'Headrace 正在运行', body: '保持运行，以便本机接收告警和消息。' },
  prompt: {
    title: '开启通知',
    operator: '机组跳闸、水位过高或电站离线时，Headrace 会立即通知您。',
    technician: '收到新工单或工单有变动时，Headrace 会通知您。',
    dispatcher: '有报修、工单动态或对话消息时，Headrace 会通知您。',
    control: '可在“设置”中选择接收哪些通知，并设置免打扰时段。',
    battery: '请同时允许 Headrace 在后台运行，以便手机休眠时也能收到通知。',
    later: '以后再说',
  },
  reachability: {
    undetermined: {
      title: '尚未开启通知',
      message: '允许通知后，本机才会显示告警和消息。',
      action: '允许通知',
    },
    denied: {
      title: '本机已关闭通知',
      message: '本机不会显示告警和消息，请在手机设置中开启。',
      action: '打开手机设置',
    },
    criticalBlocked: {
      title: '本机已关闭严重告警',
      message: '请在手机的通知设置中开启“严重告警”。',
      action: '打开手机设置',
    },
    restricted: {
      title: '本机在后台可能收不到通知',
      message: '省电功能可能断开连接，请允许 Headrace 始终在后台运行。',
      action: '打开电池设置',
    },
    unsupported: {
      title: '本机在后台收不到通知',
      message: '只有打开 Headrace 时才能收到通知，其余通知会在下次打开时显示。',
    },
    available: {
      title: '本机在后台也能收到通知',
      message: '关闭 Headrace 后仍保持连接。手机重启后会自动重新连接。',
    },
  },
  fallback: {
    sms: '错过的严重告警会以短信发送到 {{address}}。',
    email: '错过的严重告警会以邮件发送到 {{address}}。',
    none: '没有短信或邮件提醒，您可能错过严重告警。',
  },
  alarms: '电站告警',
  critical: '严重告警',
  criticalHint: '免打扰时段也会通知',
  alwaysOn: '始终开启',
  warnings: '警告',
  warningsHint: '提示类事件只记录，不通知',
  escalation: {
    sms: '错过严重告警时发短信',
    email: '错过严重告警时发邮件',
    hint: '1 分钟内没有手机收到，或 5 分钟内无人确认时发送，最多 3 次。',
    unavailable: '短信和邮件不可用',
    unavailableHint: '此服务器无法向您的号码或邮箱发送消息，请联系管理员。',
  },
  updates: '其他消息',
  orders: '报修和工单',
  chat: '对话消息',
  news: '资讯',
  quietHours: '免打扰',
  quietHoursSwitch: '定时免打扰',
  quietHoursHint: '期间只通知严重告警，以本机时间为准。',
  quietHoursStart: '开始',
  quietHoursEnd: '结束',
  test: '发送测试通知',
  testSent: '测试通知已发送，本机应立即收到。',
};
