import type { EventTextMap } from './event-text-map.js';

export const restoreTexts: EventTextMap = {
  server_restored: () => ({
    en: 'The server was restored from a backup. Check lockouts, the mode and schedules.',
    zh: '服务器已从备份恢复，请检查检修锁定、发电模式和定时任务。',
  }),
};
