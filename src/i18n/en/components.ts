export const components = {
  search: 'Search',
  clearSearch: 'Clear search',
  noMatches: 'Nothing matches “{{search}}”',
  loadFailed: 'Couldn’t load this',
  cachedOffline: 'No connection. Showing data from {{time}}.',
  cachedAfterError: 'Couldn’t refresh. Showing data from {{time}}.',
  loadMoreFailed: 'Couldn’t load more.',
  tabWithBadge: '{{label}}, {{badge}} new',
  alarmLevels: { info: 'Info', warning: 'Warning', critical: 'Critical' },
  chart: {
    noData: 'No readings',
    incomplete: 'incomplete',
    summary: '{{label}}. Lowest {{minimum}}, highest {{maximum}}, last {{last}}.',
    emptySummary: '{{label}}. No readings.',
  },
};
