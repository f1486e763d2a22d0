import type { components as english } from '../en/components';
import type { Translation } from '../translation';

export const components: Translation<typeof english> = {
  search: '搜索',
  clearSearch: '清除搜索',
  noMatches: '没有与“{{search}}”匹配的结果',
  loadFailed: '加载失败',
  cachedOffline: '无网络连接，显示的是 {{time}} 的数据。',
  cachedAfterError: '刷新失败，显示的是 {{time}} 的数据。',
  loadMoreFailed: '无法加载更多。',
  tabWithBadge: '{{label}}，{{badge}} 条新内容',
  alarmLevels: { info: '提示', warning: '警告', critical: '严重' },
  chart: {
    noData: '暂无数据',
    incomplete: '数据不完整',
    summary: '{{label}}。最低 {{minimum}}，最高 {{maximum}}，最近 {{last}}。',
    emptySummary: '{{label}}。暂无数据。',
  },
};
