import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { ServerContext } from '../../src/context.js';
import { addGateway, type GatewayCredentials } from '../../src/modules/gateways/provisioning.js';
import { createInitialState, type PlantDesign } from '../plant/plant-model.js';
import type { River } from '../plant/river.js';
import { DEFAULT_SWITCHES, type Simulation } from '../plant/simulated-plant.js';
import type { InitialHistory } from './history-frames.js';

/** A simulated plant and its gateway's credentials, as saved in the data directory. */
export interface PlantRecord extends GatewayCredentials, Simulation {
  /** Absent until the plant first runs. */
  history?: InitialHistory;
}

interface PlantSpecification {
  design: PlantDesign;
  river: River;
  startTime: number;
  serial?: string;
  organizationId?: string;
}

export function provisionPlant(
  context: ServerContext,
  { design, river, startTime, serial, organizationId }: PlantSpecification,
): PlantRecord {
  return {
    ...addGateway(context, { serial, organizationId }),
    design,
    river,
    state: createInitialState(design, startTime),
    switches: DEFAULT_SWITCHES,
  };
}

export function getPlantsDirectory({ config }: ServerContext): string {
  return join(config.dataDirectory, 'plants');
}

export function savePlantRecord(context: ServerContext, record: PlantRecord): void {
  const directory = getPlantsDirectory(context);
  const filePath = join(directory, `${record.serial}.json`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${filePath}.tmp`, JSON.stringify(record));
  renameSync(`${filePath}.tmp`, filePath);
}

export function loadPlantRecords(context: ServerContext): PlantRecord[] {
  const directory = getPlantsDirectory(context);
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as PlantRecord);
}
