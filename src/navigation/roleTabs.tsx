import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadMessageCount } from '../api/chats';
import type { Role } from '../api/types';
import { createTabIcon, TabBar } from '../components/TabBar';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { useAlarmTabOptions } from '../screens/alarms/useAlarmTabOptions';
import { BoardScreen } from '../screens/board/BoardScreen';
import { ChatInboxScreen } from '../screens/chat/ChatInboxScreen';
import { SupportScreen } from '../screens/chat/SupportScreen';
import { NewsListScreen } from '../screens/news/NewsListScreen';
import { OrderListScreen } from '../screens/orders/OrderListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StationListScreen } from '../screens/stations/StationListScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = {
  Board: { component: BoardScreen, tabBarIcon: createTabIcon('table-list') },
  Stations: { component: StationListScreen, tabBarIcon: createTabIcon('water') },
  Alarms: { component: AlarmsScreen, tabBarIcon: createTabIcon('bell') },
  Orders: { component: OrderListScreen, tabBarIcon: createTabIcon('clipboard-list') },
  Support: { component: SupportScreen, tabBarIcon: createTabIcon('comments') },
  Chats: { component: ChatInboxScreen, tabBarIcon: createTabIcon('comments') },
  News: { component: NewsListScreen, tabBarIcon: createTabIcon('newspaper') },
  Settings: { component: SettingsScreen, tabBarIcon: createTabIcon('gear') },
} satisfies Record<keyof TabParamList, unknown>;

/** The first tab is the role's landing screen. */
function createTabNavigator(names: (keyof TabParamList)[]) {
  return function TabNavigator() {
    const { t } = useTranslation();
    const alarmOptions = useAlarmTabOptions(names.includes('Alarms'));
    const chatOptions = { tabBarBadge: useUnreadMessageCount() };
    return (
      <Tab.Navigator tabBar={props => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
        {names.map(name => (
          <Tab.Screen
            key={name}
            name={name}
            component={TABS[name].component as ComponentType}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarIcon: TABS[name].tabBarIcon,
              ...(name === 'Alarms' && alarmOptions),
              ...((name === 'Support' || name === 'Chats') && chatOptions),
            }}
          />
        ))}
      </Tab.Navigator>
    );
  };
}

export const ROLE_TABS: Record<Role, ComponentType> = {
  operator: createTabNavigator(['Stations', 'Alarms', 'Support', 'News', 'Settings']),
  technician: createTabNavigator(['Orders', 'Support', 'News', 'Settings']),
  dispatcher: createTabNavigator(['Board', 'Stations', 'Chats', 'News', 'Settings']),
};
