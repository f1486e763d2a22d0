import type {
  GatewayMessageOf,
  PlantValues,
  StorageDeclaration,
  UnitDeclaration,
} from '../src/modules/gateways/protocol.js';

/** A condition that is present now. The gateway reports its start and end as device events. */
export type PlantCondition = Pick<
  GatewayMessageOf<'device.event'>,
  'unitKey' | 'level' | 'code' | 'text'
>;

export interface PlantSample {
  /** A value that could not be measured in this sample is null, never its previous value. */
  values: PlantValues;
  conditions: PlantCondition[];
  /** True for a condition that could not be read in this sample. It stays as it was. */
  isConditionUnknown?: (condition: PlantCondition) => boolean;
  /** The units whose start signal is a level that is on now. */
  latchedStartUnitKeys?: string[];
}

/** A write was sent and not answered, so the controller may have carried it out. */
export class UnconfirmedWriteError extends Error {}

/**
 * The gateway's access to the plant's controller. A write resolves once the controller has
 * accepted it; the gateway confirms its effect from later samples. Writes must reach the
 * controller in the order of their calls.
 */
export interface PlantDriver {
  readonly units: UnitDeclaration[];
  readonly storage: StorageDeclaration | null;
  readonly hasLevelSensor: boolean;
  readSample(): Promise<PlantSample>;
  startUnit(unitKey: string, outputKw: number): Promise<void>;
  stopUnit(unitKey: string): Promise<void>;
  setUnitOutput(unitKey: string, outputKw: number): Promise<void>;
  /** Positive charges, negative discharges. */
  setStoragePower(powerKw: number): Promise<void>;
}
