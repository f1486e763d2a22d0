import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import {
  connectTestGateway,
  createStationInput,
  createTestStation,
} from '../../../test/test-gateway.js';
import { HOUR_MS, MINUTE_MS } from '../../time/durations.js';
import { addGateway } from '../gateways/provisioning.js';

const STORAGE = { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 120 };
const UNKNOWN_SERIAL = 'UNKNOWN00000';

async function setUpClaim({ serial: requestedSerial, storage } = {}) {
  const server = await startTestServer();
  const { serial } = await connectTestGateway(server, {
    credentials: addGateway(server.context, { serial: requestedSerial }),
    storage,
  });
  const operator = server.signInOperator();
  return {
    server,
    serial,
    operator,
    claimGateway: (overrides = {}) =>
      operator.post('/stations', createStationInput(serial, overrides)),
    discoverGateway: gatewaySerial => operator.post('/stations/discovery', { gatewaySerial }),
  };
}

describe('discovery', () => {
  it('shows the units and storage without saving', async () => {
    const { operator, serial, discoverGateway } = await setUpClaim({ storage: STORAGE });
    expect((await discoverGateway(serial)).body).toMatchObject({
      units: [
        { key: 'u1', ratedKw: 500 },
        { key: 'u2', ratedKw: 500 },
      ],
      storage: { capacityKwh: 400 },
    });
    expect((await operator.get('/stations')).body).toEqual({ items: [], nextCursor: null });
  });

  it('gives one answer for an unknown, disconnected, expired or claimed serial', async () => {
    const { server, serial: expiredSerial, discoverGateway } = await setUpClaim();
    server.clock.advance(30 * MINUTE_MS);
    const { gateway: claimedGateway } = await createTestStation(server);
    const expected = (await discoverGateway(UNKNOWN_SERIAL)).body;
    expect(expected.code).toBe('gateway_not_pairable');
    for (const serial of [
      addGateway(server.context).serial,
      expiredSerial,
      claimedGateway.serial,
    ]) {
      expect((await discoverGateway(serial)).body).toEqual(expected);
    }
  });

  it('blocks a user for an hour after 10 failed discoveries and claims', async () => {
    const { server, serial, claimGateway, discoverGateway } = await setUpClaim();
    for (let count = 0; count < 5; count++) {
      expect((await discoverGateway(UNKNOWN_SERIAL)).status).toBe(422);
      expect((await claimGateway({ gatewaySerial: UNKNOWN_SERIAL })).status).toBe(422);
    }
    expect((await discoverGateway(serial)).body).toMatchObject({ status: 429, retryAfterS: 3600 });
    server.clock.advance(HOUR_MS);
    expect((await discoverGateway((await connectTestGateway(server)).serial)).status).toBe(200);
  });

  it('is for operators only', async () => {
    const { server, serial } = await setUpClaim();
    const response = await server
      .signInDispatcher()
      .post('/stations/discovery', { gatewaySerial: serial });
    expect(response.status).toBe(403);
  });
});

describe('claim', () => {
  it('creates the station with its units and storage', async () => {
    const { claimGateway } = await setUpClaim({ storage: STORAGE });
    const { status, body } = await claimGateway();
    expect(status).toBe(201);
    expect(body).toMatchObject({
      mode: 'manual',
      units: [
        { key: 'u1', kw: null },
        { key: 'u2', kw: null },
      ],
      unitPriority: body.units.map(unit => unit.id),
      storage: { ...STORAGE, socPct: null },
      netHeadM: null,
    });
  });

  it('lets one of two concurrent claims win', async () => {
    const { server, serial, claimGateway } = await setUpClaim();
    const responses = await Promise.all([
      claimGateway(),
      server.signInOperator().post('/stations', createStationInput(serial)),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([201, 422]);
  });

  it('accepts a serial in lower case, at full width and with spaces around it', async () => {
    const { claimGateway } = await setUpClaim({ serial: 'AB12CD34EF56' });
    const { body } = await claimGateway({ gatewaySerial: ' ab１２cd34ef56\n' });
    expect(body.gatewaySerial).toBe('AB12CD34EF56');
  });

  it('counts the name in characters, not UTF-16 units', async () => {
    const { claimGateway } = await setUpClaim();
    expect((await claimGateway({ name: '𠮷'.repeat(40) })).status).toBe(201);
  });

  it('defaults to the time zone at the coordinates', async () => {
    const { claimGateway } = await setUpClaim();
    const { body } = await claimGateway({ timeZone: undefined, lat: 27.7, lon: 85.3 });
    expect(body).toMatchObject({ timeZone: 'Asia/Kathmandu', utcOffsetMinutes: 345 });
  });

  it.each([
    ['name', '   '],
    ['name', 'x'.repeat(41)],
    ['name', 'two\nlines'],
    ['gatewaySerial', 'AB12CD34EF5'],
    ['lat', 91],
    ['timeZone', 'Asia/Atlantis'],
    ['ratedKw', 0],
    ['levelMax', 100],
    ['netHeadM', -1],
  ])('refuses %s %j and leaves the gateway pairable', async (field, value) => {
    const { claimGateway } = await setUpClaim();
    const { body } = await claimGateway({ [field]: value });
    expect(body).toMatchObject({ code: 'validation_failed', errors: [{ field }] });
    expect((await claimGateway()).status).toBe(201);
  });
});

describe('GET /time-zone', () => {
  it('looks the zone up from coordinates', async () => {
    const operator = (await startTestServer()).signInOperator();
    const { body } = await operator.get('/time-zone?lat=52.5&lon=13.4');
    expect(body).toEqual({ timeZone: 'Europe/Berlin' });
  });

  it('refuses an empty coordinate instead of reading it as 0', async () => {
    const operator = (await startTestServer()).signInOperator();
    expect((await operator.get('/time-zone?lat=&lon=13.4')).status).toBe(422);
  });
});

it.each([
  [' asia/shanghai', 'Asia/Shanghai'],
  ['Asia/Kathmandu', 'Asia/Kathmandu'],
])('stores the time zone "%s" as %s', async (timeZone, expectedTimeZone) => {
  const { station } = await createTestStation(await startTestServer(), { settings: { timeZone } });
  expect(station.timeZone).toBe(expectedTimeZone);
});
