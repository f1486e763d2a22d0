import { alarmRules } from './zh/alarmRules';
import { alarms } from './zh/alarms';
import { board } from './zh/board';
import { chat } from './zh/chat';
import { common } from './zh/common';
import { components } from './zh/components';
import { dashboard } from './zh/dashboard';
import { diagnosis } from './zh/diagnosis';
import { events } from './zh/events';
import { format } from './zh/format';
import { history } from './zh/history';
import { lockout } from './zh/lockout';
import { mode } from './zh/mode';
import { news } from './zh/news';
import { notifications } from './zh/notifications';
import { orders } from './zh/orders';
import { photos } from './zh/photos';
import { privacy } from './zh/privacy';
import { problems } from './zh/problems';
import { queue } from './zh/queue';
import { registration } from './zh/registration';
import { requests } from './zh/requests';
import { serviceCode } from './zh/serviceCode';
import { schedules } from './zh/schedules';
import { settings } from './zh/settings';
import { shortcuts } from './zh/shortcuts';
import { signIn } from './zh/signIn';
import { stationForm } from './zh/stationForm';
import { stations } from './zh/stations';
import { team } from './zh/team';
import { temperature } from './zh/temperature';
import { unit } from './zh/unit';
import { weather } from './zh/weather';

export const zh = {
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
