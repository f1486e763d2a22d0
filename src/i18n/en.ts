import { alarmRules } from './en/alarmRules';
import { alarms } from './en/alarms';
import { board } from './en/board';
import { chat } from './en/chat';
import { common } from './en/common';
import { components } from './en/components';
import { dashboard } from './en/dashboard';
import { diagnosis } from './en/diagnosis';
import { events } from './en/events';
import { format } from './en/format';
import { history } from './en/history';
import { lockout } from './en/lockout';
import { mode } from './en/mode';
import { news } from './en/news';
import { notifications } from './en/notifications';
import { orders } from './en/orders';
import { photos } from './en/photos';
import { privacy } from './en/privacy';
import { problems } from './en/problems';
import { queue } from './en/queue';
import { registration } from './en/registration';
import { requests } from './en/requests';
import { serviceCode } from './en/serviceCode';
import { schedules } from './en/schedules';
import { settings } from './en/settings';
import { shortcuts } from './en/shortcuts';
import { signIn } from './en/signIn';
import { stationForm } from './en/stationForm';
import { stations } from './en/stations';
import { team } from './en/team';
import { temperature } from './en/temperature';
import { unit } from './en/unit';
import { weather } from './en/weather';

export const en = {
  alarmRules,
  alarms,
  board,
  chat,
  common,
  components,
  dashboard,
  diagnosis,
  events,
  format,
  history,
  lockout,
  mode,
  news,
  notifications,
  orders,
  photos,
  privacy,
  problems,
  queue,
  registration,
  requests,
  serviceCode,
  schedules,
  settings,
  shortcuts,
  signIn,
  stationForm,
  stations,
  team,
  temperature,
  unit,
  weather,
};
