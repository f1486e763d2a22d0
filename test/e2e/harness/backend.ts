import { expect } from '@playwright/test';
import { createControlClient } from '../../../dev/controlClient';
import { createJsonClient, type JsonClient } from '../../../dev/jsonClient';
import type {
  CreateAccountInput,
  CreatePlantInput,
  TestAccount,
} from '../../../server/dev/control/schemas';
import type { components } from '../../../src/api/schema';

type Station = components['schemas']['Station'];

export interface Account extends TestAccount {
  api: JsonClient;
}

export interface StationOptions {
  plant?: CreatePlantInput;
  /** Overrides fields of the POST /stations body. */
  settings?: Partial<Station>;
}

/** Creates accounts, plants and stations that belong to one test. */
export function createBackend() {
  const control = createControlClient(process.env.E2E_CONTROL_URL!);
  const plantSerials: string[] = [];

  async function createAccount(input?: CreateAccountInput): Promise<Account> {
    const account = await control.createAccount(input);
    return { ...account, api: createJsonClient(process.env.E2E_SERVER_URL!, account.token) };
  }

  async function createPlant(input?: CreatePlantInput) {
    const plant = await control.createPlant(input);
    plantSerials.push(plant.serial);
    return plant;
  }

  /** Resolves once the station has live values. */
  async function createStation(owner: Account, options: StationOptions = {}) {
    const plant = await createPlant(options.plant);
    const { id } = await owner.api.post<Station>('/stations', {
      name: 'Stone Creek',
      gatewaySerial: plant.serial,
      lat: 27.99,
      lon: 119.64,
      timeZone: 'Asia/Shanghai',
      ratedKw: plant.units.reduce((totalKw, unit) => totalKw + unit.ratedKw, 0),
      levelMin: plant.levelMin,
      levelMax: plant.levelMax,
      ...options.settings,
    });
    const getStation = () => owner.api.get<Station>(`/stations/${id}`);
    await expect
      .poll(async () => (await getStation()).units.map(unit => unit.state), { intervals: [200] })
      .not.toContain('offline');
    return { ...(await getStation()), gatewaySerial: plant.serial };
  }

  async function getSignInCode(identifier: string) {
    const findCode = async () =>
      (await control.getState()).sentMessages.find(({ to, code }) => to === identifier && code)
        ?.code;
    await expect.poll(findCode).toBeTruthy();
    return (await findCode())!;
  }

  /** Signs in to an existing account, waiting out the resend interval if necessary. */
  async function signIn(identifier: string) {
    const api = createJsonClient(process.env.E2E_SERVER_URL!);
    await expect(() => api.post('/auth/request', { identifier })).toPass({ intervals: [10_000] });
    const code = await getSignInCode(identifier);
    return api.post<{ token: string }>('/auth/verify', { identifier, code });
  }

  /** Keeps the server's load from growing with the number of finished tests. */
  async function disconnectPlants() {
    await Promise.all(plantSerials.map(serial => control.setSwitches(serial, { linkUp: false })));
  }

  return {
    ...control,
    createAccount,
    createPlant,
    createStation,
    getSignInCode,
    signIn,
    disconnectPlants,
  };
}

export type Backend = ReturnType<typeof createBackend>;
