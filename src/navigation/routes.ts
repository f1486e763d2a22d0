import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The tabs of all roles. Each role's navigator registers its own subset. */
export type TabParamList = {
  Board: undefined;
  Stations: undefined;
  Alarms: undefined;
  Orders: undefined;
  Support: undefined;
  Chats: undefined;
  News: undefined;
  Settings: undefined;
};

/** The stack screens of all roles. Each role's navigator registers its own subset. */
export type RootStackParamList = {
  SignIn: undefined;
  SignInCode: { identifier: string; resendAt: number };
  Registration: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Adds a station when `stationId` is absent. */
  StationForm: { stationId?: string } | undefined;
  NotificationSettings: undefined;
  Privacy: undefined;
  Credits: undefined;
  Dashboard: { stationId: string };
  History: { stationId: string };
  StationAlarms: { stationId: string };
  AlarmDetail: { eventId: string };
  Diagnosis: { eventId: string };
  AlarmRules: { stationId: string };
  /** Adds a rule when `ruleId` is absent. */
  AlarmRuleForm: { stationId: string; ruleId?: string; template?: string };
  RepairRequestForm: {
    stationId: string;
    unitId?: string | null;
    eventId?: string;
    kind: 'repair' | 'diagnosis';
  };
  RequestList: undefined;
  RequestDetail: { requestId: string };
  OrderDetail: { orderId: string };
  /** Creates an order without a request when `requestId` is absent. */
  OrderForm: { stationId: string; requestId?: string };
  OrderStationChoice: undefined;
  OrderChange: { orderId: string };
  Team: { section?: 'staff' | 'codes' } | undefined;
  Schedules: { stationId: string };
  /** Adds a schedule when `scheduleId` is absent. */
  ScheduleForm: { stationId: string; scheduleId?: string };
  Chat: { chatId: string };
  ServiceOrganizations: undefined;
  NewsDetail: { newsId: string };
  /** Publishes a new item when `newsId` is absent. */
  NewsEditor: { newsId?: string } | undefined;
  UnitDetail: { stationId: string; unitId: string };
  Mode: { stationId: string };
  Weather: { stationId: string };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's declaration merging.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- As above.
    interface RootParamList extends RootStackParamList {}
  }
}

/** Navigates from outside React, such as on a notification tap. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
