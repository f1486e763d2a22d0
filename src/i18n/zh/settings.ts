import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  server: '服务器',
  language: '语言',
  theme: '外观',
  themes: { system: '跟随系统', dark: '深色', light: '浅色' },
  account: '账号',
  signOutTitle: '退出 Headrace？',
  signOutMessage: '本机保存的数据将被清除，电站继续运行。',
};
