// The control API of the development server: JSON on 127.0.0.1:DEV_CONTROL_PORT.
//
//   GET   /state                     DevState; the port opens once the demo stations exist
//   POST  /plants                    CreatePlantInput -> PlantSummary, connected and in pairing
//   GET   /plants/:serial            PlantSummary
//   PATCH /plants/:serial            PlantSwitchesInput -> PlantSummary
//   POST  /plants/:serial/pairing    opens the pairing window -> PlantSummary
//   POST  /plants/:serial/weather    {weather: WeatherSwitch} -> PlantSummary; expires the cache
//   POST  /accounts                  CreateAccountInput -> TestAccount
//   POST  /replays                   a river record -> its daily totals; see replay/main.ts
import { z } from 'zod';

const unitSwitchesSchema = z.strictObject({
  tripped: z.boolean(),
  controlMode: z.enum(['remote', 'local']),
  /** The reported temperature; null follows the load. */
  tempC: z.number().nullable(),
  /** From now on, the running unit is this much warmer each day; null repairs it. */
  overheatingCPerDay: z.number().min(0).nullable(),
  /** False leaves the unit out of the frames. */
  reporting: z.boolean(),
});

export const plantSwitchesInputSchema = z
  .strictObject({
    commandResponse: z.enum(['ack', 'silent', 'fail']),
    linkUp: z.boolean(),
    /** A fixed inflow; null follows the river. */
    inflowM3s: z.number().min(0).nullable(),
    /** Sets the level once; the water balance continues from it. */
    levelM: z.number(),
    /** Sets the storage's charge once. */
    socPct: z.number().min(0).max(100),
    /** By unit key. */
    units: z.record(z.string(), unitSwitchesSchema.partial()),
  })
  .partial();

export const createPlantInputSchema = z.strictObject({
  /** The keys are u1, u2 and so on. The default is two stopped 500 kW units. */
  units: z
    .array(
      z.strictObject({
        name: z.string().min(1).optional(),
        ratedKw: z.number().positive().default(500),
        minKw: z.number().min(0).optional(),
        running: z.boolean().default(false),
      }),
    )
    .min(1)
    .max(16)
    .prefault([{}, {}]),
  storage: z.boolean().default(false),
  /** The gateway's supplier. */
  organizationId: z.string().optional(),
});

export const createAccountInputSchema = z.strictObject({
  /** Null leaves the account before role selection. */
  role: z.enum(['operator', 'dispatcher', 'technician']).nullable().default('operator'),
  displayName: z.string().optional(),
  /** The organization that staff join. The default is the demo organization. */
  organizationId: z.string().optional(),
});

export const weatherInputSchema = z.strictObject({
  weather: z.enum(['normal', 'heavy_rain', 'outage']),
});

export type WeatherSwitch = z.infer<typeof weatherInputSchema>['weather'];
export type UnitSwitches = z.infer<typeof unitSwitchesSchema>;
export type PlantSwitchesInput = z.infer<typeof plantSwitchesInputSchema>;
export type CreatePlantInput = z.input<typeof createPlantInputSchema>;
export type CreateAccountInput = z.input<typeof createAccountInputSchema>;

export interface PlantUnitSummary {
  key: string;
  name: string;
  ratedKw: number;
  state: 'stopped' | 'starting' | 'running' | 'stopping' | 'fault';
  kw: number;
  /** The plant's own energy meter. */
  meterKwh: number;
  switches: UnitSwitches;
}

export interface PlantSummary {
  serial: string;
  /** Both are null while the gateway is unclaimed. */
  stationId: string | null;
  stationName: string | null;
  connected: boolean;
  pairingOpen: boolean;
  commandResponse: 'ack' | 'silent' | 'fail';
  linkUp: boolean;
  inflowM3s: number;
  inflowFixed: boolean;
  weather: WeatherSwitch;
  levelM: number;
  /** Limits that suit the reservoir, for the station form. */
  levelMin: number;
  levelMax: number;
  socPct: number | null;
  units: PlantUnitSummary[];
}

export interface DemoLogin {
  role: 'operator' | 'dispatcher' | 'technician';
  displayName: string;
  identifier: string;
}

export interface SentMessage {
  channel: 'mail' | 'sms';
  to: string;
  text: string;
  /** The sign-in code in the text, if it has one. */
  code: string | null;
  sentAt: string;
}

export interface DevState {
  serverUrl: string;
  logins: DemoLogin[];
  organization: {
    id: string;
    name: string;
    dispatcherInvitationCode: string;
    technicianInvitationCode: string;
    serviceCode: string;
  };
  /** Newest first. */
  sentMessages: SentMessage[];
  unclaimedSerials: string[];
  plants: PlantSummary[];
  /** False while the demo history is still being backfilled. */
  historyLoaded: boolean;
}

export interface TestAccount {
  userId: string;
  identifier: string;
  token: string;
}
