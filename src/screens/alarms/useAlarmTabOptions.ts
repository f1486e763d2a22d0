import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useAlarmSummary } from '../../api/events';
import { useTheme } from '../../theme/ThemeProvider';
import { countActiveEvents, listActiveLevels } from './alarmDisplay';

/** The count of active events, in the colour of their worst level. */
export function useAlarmTabOptions(isEnabled: boolean): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const summary = useAlarmSummary(undefined, isEnabled).data;
  const levels = listActiveLevels(summary);
  if (!levels[0]) return {};
  const counts = levels.map(({ level, count }) => t(`alarms.summary.${level}`, { count }));
  return {
    tabBarBadge: countActiveEvents(summary),
    tabBarBadgeStyle: { backgroundColor: colors[levels[0].level] },
    tabBarAccessibilityLabel: [t('common.tabs.Alarms'), ...counts].join(', '),
  };
}
