import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { Role } from '../api/types';
import { createTabIcon, TabBar } from '../components/TabBar';
import { AlarmsScreen } from '../screens/alarms/AlarmsScreen';
import { useAlarmTabOptions } from '../screens/alarms/useAlarmTabOptions';
import { BoardScreen } from '../screens/board/BoardScreen';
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
  Settings: { component: SettingsScreen, tabBarIcon: createTabIcon('gear') },
} satisfies Record<keyof TabParamList, unknown>;

/** The first tab is the role's landing screen. */
function createTabNavigator(names: (keyof TabParamList)[]) {
  return function TabNavigator() {
    const { t } = useTranslation();
    const alarmOptions = useAlarmTabOptions(names.includes('Alarms'));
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
            }}
          />
        ))}
      </Tab.Navigator>
    );
  };
}

export const ROLE_TABS: Record<Role, ComponentType> = {
  operator: createTabNavigator(['Stations', 'Alarms', 'Settings']),
  technician: createTabNavigator(['Orders', 'Settings']),
  dispatcher: createTabNavigator(['Board', 'Stations', 'Settings']),
};
