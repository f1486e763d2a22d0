import { randomInt, randomUUID, timingSafeEqual } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/database.js';
import { definePreparedQuery } from '../../database/prepared-query.js';
import { ProblemError } from '../../http/problem.js';
import type { Clock } from '../../time/clock.js';
import { storeModeChange } from '../commands/mode-changes.js';
import { generateSecret, hashSecret } from '../auth/secrets.js';
import { organizations } from '../organizations/tables.js';
import { stations } from '../stations/tables.js';
import { gatewaySerialSchema } from './serial-schemas.js';
import { gatewayChanges, type GatewayRow, gateways } from './tables.js';

/** The part of the server context that an admin command has too. */
interface ProvisioningContext {
  database: Database;
  clock: Clock;
}

export interface GatewayCredentials {
  serial: string;
  secret: string;
}

// Omits 0, O, 1 and I, which are confused on a printed label.
const SERIAL_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const SERIAL_LENGTH = 12;

const getGatewayQuery = definePreparedQuery(database =>
  database
    .select()
    .from(gateways)
    .where(eq(gateways.serial, sql.placeholder('serial')))
    .prepare(),
);

export function addGateway(
  { database, clock }: ProvisioningContext,
  options: { serial?: string | undefined; organizationId?: string | undefined } = {},
): GatewayCredentials {
  const serial = parseSerial(options.serial ?? generateSerial());
  const secret = generateSecret();
  runTransaction(database, () => {
    if (findGateway(database, serial)) {
      throw new ProblemError('invalid_request', `Gateway ${serial} already exists`);
    }
    if (options.organizationId !== undefined) assertOrganization(database, options.organizationId);
    database
      .insert(gateways)
      .values({
        serial,
        secretHash: hashSecret(secret),
        supplierOrganizationId: options.organizationId,
        createdAt: clock.now(),
      })
      .run();
  });
  return { serial, secret };
}

/** Undoes a claim. The station keeps its history and waits, in Manual, for another gateway. */
export function releaseGateway(
  { database, clock }: ProvisioningContext,
  serialInput: string,
): { serial: string; stationId: string | null } {
  const { serial } = getGateway(database, serialInput);
  return runTransaction(database, () => {
    const hasSerial = eq(stations.gatewaySerial, serial);
    const station = database.select().from(stations).where(hasSerial).get();
    if (!station) return { serial, stationId: null };
    const stationId = station.id;
    database.update(stations).set({ gatewaySerial: null, mode: 'manual' }).where(hasSerial).run();
    if (station.mode !== 'manual') {
      storeModeChange(
        database,
        { id: randomUUID(), stationId, origin: 'user', userId: null, mode: 'manual' },
        clock.now(),
      );
    }
    database.insert(gatewayChanges).values({ serial, releasedStationId: stationId }).run();
    return { serial, stationId };
  });
}

export function rotateGatewaySecret(
  { database }: ProvisioningContext,
  serialInput: string,
): GatewayCredentials {
  const { serial } = getGateway(database, serialInput);
  const secret = generateSecret();
  runTransaction(database, () => {
    database
      .update(gateways)
      .set({ secretHash: hashSecret(secret) })
      .where(eq(gateways.serial, serial))
      .run();
    database.insert(gatewayChanges).values({ serial }).run();
  });
  return { serial, secret };
}

/** Returns the gateway when `secret` is its current secret. */
export function verifyGatewaySecret(
  { database }: ProvisioningContext,
  serial: string,
  secret: string,
): GatewayRow | undefined {
  const gateway = findGateway(database, serial);
  if (!gateway) return undefined;
  const matches = timingSafeEqual(Buffer.from(gateway.secretHash), Buffer.from(hashSecret(secret)));
  return matches ? gateway : undefined;
}

export function findGateway(database: Database, serial: string): GatewayRow | undefined {
  return getGatewayQuery(database).get({ serial });
}

function getGateway(database: Database, serialInput: string): GatewayRow {
  const serial = parseSerial(serialInput);
  const gateway = findGateway(database, serial);
  if (!gateway) throw new ProblemError('not_found', `Gateway ${serial} does not exist`);
  return gateway;
}

function assertOrganization(database: Database, id: string): void {
  if (!database.select().from(organizations).where(eq(organizations.id, id)).get()) {
    throw new ProblemError('not_found', `Organization ${id} does not exist`);
  }
}

function parseSerial(input: string): string {
  const { data: serial } = gatewaySerialSchema.safeParse(input);
  if (serial === undefined) {
    throw new ProblemError('invalid_request', `Serial "${input}" is not 12 letters and digits`);
  }
  return serial;
}

function generateSerial(): string {
  return Array.from({ length: SERIAL_LENGTH }, () =>
    SERIAL_ALPHABET.charAt(randomInt(SERIAL_ALPHABET.length)),
  ).join('');
}
