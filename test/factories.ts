import type { Command, Schemas, Station, Unit, User } from '../src/api/types';

const getIsoTime = () => new Date().toISOString();

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    role: 'operator',
    displayName: 'Owner',
    phone: null,
    email: 'owner@example.com',
    orgId: null,
    organizationName: null,
    language: 'en',
    timeZone: 'Asia/Shanghai',
    pushClientId: null,
    ...overrides,
  };
}

export function createUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: 'unit-1',
    stationId: 'station-1',
    key: 'u1',
    name: 'Unit 1',
    ratedKw: 500,
    minKw: 0,
    state: 'running',
    controlMode: 'remote',
    kw: 310,
    flowM3s: 1.3,
    tempC: 54,
    todayKwh: 6410,
    lastOutputPct: null,
    exclusion: null,
    lockouts: [],
    updatedAt: getIsoTime(),
    ...overrides,
  };
}

export function createStation(overrides: Partial<Station> = {}): Station {
  return {
    id: 'station-1',
    ownerId: 'user-1',
    name: 'Stone Creek',
    gatewaySerial: 'HR0000000001',
    lat: 27.99,
    lon: 119.64,
    timeZone: 'Asia/Shanghai',
    utcOffsetMinutes: 480,
    localDate: '2026-06-01',
    ratedKw: 500,
    levelMin: 100,
    levelMax: 103,
    netHeadM: null,
    catchmentAreaKm2: null,
    reservoirAreaM2: null,
    mode: 'manual',
    targetKw: null,
    unitPriority: [],
    levelSettings: { stopLevelM: 100.6, startLevelM: 101.2, fullLevelM: 102.4 },
    modeStatus: null,
    serviceOrganizationId: null,
    serviceOrganizationName: null,
    worstAlarmLevel: null,
    recentOutputKw: [],
    createdAt: getIsoTime(),
    serverTime: getIsoTime(),
    online: true,
    lastSeenAt: getIsoTime(),
    totalKw: 310,
    todayKwh: 6410,
    levelM: 102.41,
    spillM3s: 0,
    units: [createUnit()],
    storage: null,
    ...overrides,
  };
}

const LIVE_FIELDS = [
  'serverTime',
  'online',
  'lastSeenAt',
  'totalKw',
  'todayKwh',
  'localDate',
  'utcOffsetMinutes',
  'levelM',
  'spillM3s',
  'modeStatus',
  'units',
  'storage',
] as const;

/** The `unit.update` message that carries the live values of `station`. */
export function createUnitUpdate(station: Station): Schemas['UnitUpdateMessage'] {
  const liveValues = Object.fromEntries(LIVE_FIELDS.map(field => [field, station[field]])) as Pick<
    Station,
    (typeof LIVE_FIELDS)[number]
  >;
  return { type: 'unit.update', stationId: station.id, ...liveValues };
}

export function createCommand(overrides: Partial<Command> = {}): Command {
  return {
    id: 'command-1',
    stationId: 'station-1',
    unitId: 'unit-1',
    userId: 'user-1',
    userName: 'Owner',
    origin: 'user',
    action: 'start',
    valuePct: null,
    powerKw: null,
    mode: null,
    status: 'sent',
    failureCode: null,
    resultCode: null,
    resultText: null,
    createdAt: getIsoTime(),
    expiresAt: getIsoTime(),
    sentAt: getIsoTime(),
    ackedAt: null,
    finishedAt: null,
    ...overrides,
  };
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}
