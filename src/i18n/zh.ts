import { common } from './zh/common';
import { components } from './zh/components';
import { dashboard } from './zh/dashboard';
import { format } from './zh/format';
import { orders } from './zh/orders';
import { problems } from './zh/problems';
import { registration } from './zh/registration';
import { settings } from './zh/settings';
import { signIn } from './zh/signIn';
import { stationForm } from './zh/stationForm';
import { stations } from './zh/stations';
import { unit } from './zh/unit';

export const zh = {
  common,
  components,
  dashboard,
  format,
  orders,
  problems,
  registration,
  settings,
  signIn,
  stationForm,
  stations,
  unit,
};
