import type { privacy as english } from '../en/privacy';
import type { Translation } from '../translation';

export const privacy: Translation<typeof english> = {
  title: '隐私',
  summaryTitle: '不跟踪',
  summary:
    'Headrace 没有统计分析和广告，不读取广告标识或硬件标识。应用只把数据发送到 {{serverUrl}}。',
  sections: { server: '保存在服务器上', phone: '保存在本机', control: '您的选择' },
  topics: {
    account: { title: '您的账号', text: '姓名、手机号或邮箱、身份、语言、时区和通知设置。' },
    stations: { title: '电站', text: '电站的设置、读数、告警和指令，业主及其服务公司可以查看。' },
    service: {
      title: '报修和对话',
      text: '报修单、工单、备注、消息和照片。照片中的位置和相机信息会被移除。',
    },
    location: { title: '位置', text: '仅在您定位电站或点击“到达”时读取，从不在后台读取。' },
    notifications: {
      title: '通知',
      text: '每条通知保存 7 天；本次安装的随机标识保存到退出登录为止。验证码和错过的告警经由服务器的短信或邮件服务商发送。',
    },
    cache: { title: '最近查看的内容', text: '供无信号时查看的副本和登录凭据，退出登录后清除。' },
    unsent: {
      title: '未发送的内容',
      text: '报修、工单更新、消息和照片会保留到发送成功，退出登录后也会保留。',
    },
    deletion: {
      title: '注销账号',
      text: '可在“设置”中注销。服务记录会保留，但不含您的姓名和联系方式。',
    },
  },
};
