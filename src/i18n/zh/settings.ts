import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  server: '服务器',
  language: '语言',
  theme: '外观',
  themes: { system: '跟随系统', dark: '深色', light: '浅色' },
  account: '账号',
  signOutTitle: '退出 Headrace？',
  signOutMessage: '本机将不再收到通知，缓存的页面将被清除。电站继续运行。',
  editName: '修改姓名',
  notificationsHint: '接收内容、免打扰和测试',
  staffQuietHoursHint: '以本机时间为准。',
  about: '关于',
  organization: {
    title: '服务公司',
    operatorHint: '各电站由谁维修',
    joinHint: '使用邀请码加入',
    joinTitle: '加入服务公司',
    join: '加入',
  },
  deletion: {
    action: '注销账号',
    title: '注销您的账号？',
    message: '此操作无法撤销，所有手机都会退出登录。服务记录会保留，但不含您的姓名和联系方式。',
    operator: '必须先删除您的电站。',
    technician: '您将退出服务公司，本机尚未发送的内容会丢失。',
    dispatcher: '您将退出服务公司，请确认有其他调度员接手。',
    confirm: '永久注销',
  },
  credits: {
    title: '致谢',
    weather: '天气数据 · CC BY 4.0',
    land: '陆地、河流和湖泊 · 公有领域',
    cities: '城市名称 · CC BY 4.0',
    map: '地图组件 · BSD 2-Clause',
    icons: '图标 · CC BY 4.0、SIL OFL 1.1',
    font: '字体 · SIL OFL 1.1',
  },
};
