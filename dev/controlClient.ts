import type {
  CreateAccountInput,
  CreatePlantInput,
  DevState,
  PlantSummary,
  PlantSwitchesInput,
  TestAccount,
  WeatherSwitch,
} from '../server/dev/control/schemas';
import { createJsonClient } from './jsonClient';

/** The client of the dev server's control API, for the dev panel and the browser tests. */
export function createControlClient(baseUrl: string) {
  const client = createJsonClient(baseUrl);
  return {
    getState: () => client.get<DevState>('/state'),
    createAccount: (input: CreateAccountInput = {}) => client.post<TestAccount>('/accounts', input),
    createPlant: (input: CreatePlantInput = {}) => client.post<PlantSummary>('/plants', input),
    getPlant: (serial: string) => client.get<PlantSummary>(`/plants/${serial}`),
    setSwitches: (serial: string, switches: PlantSwitchesInput) =>
      client.patch<PlantSummary>(`/plants/${serial}`, switches),
    setWeather: (serial: string, weather: WeatherSwitch) =>
      client.post<PlantSummary>(`/plants/${serial}/weather`, { weather }),
    openPairing: (serial: string) => client.post<PlantSummary>(`/plants/${serial}/pairing`),
  };
}

export type ControlClient = ReturnType<typeof createControlClient>;
