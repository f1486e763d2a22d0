import { common } from './en/common';
import { components } from './en/components';
import { dashboard } from './en/dashboard';
import { format } from './en/format';
import { orders } from './en/orders';
import { problems } from './en/problems';
import { registration } from './en/registration';
import { settings } from './en/settings';
import { signIn } from './en/signIn';
import { stationForm } from './en/stationForm';
import { stations } from './en/stations';
import { unit } from './en/unit';

export const en = {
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
