import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { User } from '../api/types';
import { AlarmRuleFormScreen } from '../screens/alarmRules/AlarmRuleFormScreen';
import { AlarmRulesScreen } from '../screens/alarmRules/AlarmRulesScreen';
import { AlarmDetailScreen } from '../screens/alarms/AlarmDetailScreen';
import { StationAlarmsScreen } from '../screens/alarms/StationAlarmsScreen';
import { NotificationHost } from '../notifications/NotificationHost';
import { OrderChangeScreen } from '../screens/board/OrderChangeScreen';
import { OrderFormScreen } from '../screens/board/OrderFormScreen';
import { OrderOverviewScreen } from '../screens/board/OrderOverviewScreen';
import { StationChoiceScreen } from '../screens/board/StationChoiceScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ServiceOrganizationsScreen } from '../screens/chat/ServiceOrganizationsScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DiagnosisScreen } from '../screens/diagnosis/DiagnosisScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { ModeScreen } from '../screens/mode/ModeScreen';
import { NewsDetailScreen } from '../screens/news/NewsDetailScreen';
import { NewsEditorScreen } from '../screens/news/NewsEditorScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { RegistrationScreen } from '../screens/registration/RegistrationScreen';
import { RepairRequestFormScreen } from '../screens/requests/RepairRequestFormScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { RequestListScreen } from '../screens/requests/RequestListScreen';
import { ScheduleFormScreen } from '../screens/schedules/ScheduleFormScreen';
import { ScheduleListScreen } from '../screens/schedules/ScheduleListScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SignInCodeScreen } from '../screens/signIn/SignInCodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { LaunchView } from '../screens/startup/LaunchView';
import { UserLoader } from '../screens/startup/UserLoader';
import { StationFormScreen } from '../screens/stationForm/StationFormScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import { UnitDetailScreen } from '../screens/unit/UnitDetailScreen';
import { WeatherScreen } from '../screens/weather/WeatherScreen';
import { useAuthenticationStore } from '../store/authentication';
import { useTheme } from '../theme/ThemeProvider';
import { ROLE_TABS } from './roleTabs';
import { navigationRef, type RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// From iOS 26 a rightward drag anywhere goes back by default, also on a slider, chart or map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** A screen that a role must not open is not registered for it. */
function renderScreens(user: User | null) {
  if (user === null) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </>
    );
  }
  if (user.role === null) {
    return <Stack.Screen name="Registration" component={RegistrationScreen} />;
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={ROLE_TABS[user.role]} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="Dashboard" component={DashboardScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Schedules" component={ScheduleListScreen} />
      <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
      <Stack.Screen name="Weather" component={WeatherScreen} />
      <Stack.Screen name="StationAlarms" component={StationAlarmsScreen} />
      <Stack.Screen name="AlarmDetail" component={AlarmDetailScreen} />
      <Stack.Screen name="Diagnosis" component={DiagnosisScreen} />
      <Stack.Screen name="AlarmRules" component={AlarmRulesScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="NewsDetail" component={NewsDetailScreen} />
      {user.role === 'dispatcher' && (
        <Stack.Group>
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="NewsEditor" component={NewsEditorScreen} />
          <Stack.Screen name="OrderStationChoice" component={StationChoiceScreen} />
          <Stack.Screen name="OrderForm" component={OrderFormScreen} />
          <Stack.Screen name="OrderChange" component={OrderChangeScreen} />
        </Stack.Group>
      )}
      {user.role !== 'technician' && (
        <Stack.Group>
          <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
          <Stack.Screen name="OrderDetail" component={OrderOverviewScreen} />
        </Stack.Group>
      )}
      {user.role === 'technician' && (
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      )}
      {user.role === 'operator' && (
        <Stack.Group>
          <Stack.Screen name="ScheduleForm" component={ScheduleFormScreen} />
          <Stack.Screen name="ServiceOrganizations" component={ServiceOrganizationsScreen} />
          <Stack.Screen name="StationForm" component={StationFormScreen} />
          <Stack.Screen name="Mode" component={ModeScreen} />
          <Stack.Screen name="RepairRequestForm" component={RepairRequestFormScreen} />
          <Stack.Screen name="RequestList" component={RequestListScreen} />
          <Stack.Screen name="AlarmRuleForm" component={AlarmRuleFormScreen} />
        </Stack.Group>
      )}
    </>
  );
}

function useNavigationTheme() {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.card } };
  }, [scheme, colors]);
}

export function RootNavigator() {
  const { isRestored, session, user } = useAuthenticationStore();
  const theme = useNavigationTheme();
  if (!isRestored) return <LaunchView />;
  if (session && !user) return <UserLoader />;
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>{renderScreens(user)}</Stack.Navigator>
      {user?.role && <NotificationHost role={user.role} />}
    </NavigationContainer>
  );
}
