import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { connectTestGateway, createTestStation, TEST_UNITS } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';

const STORAGE = { capacityKwh: 400, maxChargeKw: 100, maxDischargeKw: 100 };

describe('a claimed gateway that reconnects', () => {
  it('adds a newly declared unit', async () => {
    const server = await startTestServer();
    const { gateway, station, fetchStation } = await createTestStation(server);
    const units = [...TEST_UNITS, { key: 'u3', name: 'Unit 3', ratedKw: 250, minKw: 50 }];
    await connectTestGateway(server, { ...gateway.options, units });
    expect((await fetchStation()).units).toMatchObject([
      ...station.units,
      { key: 'u3', minKw: 50 },
    ]);
  });

  it('removes storage that it no longer declares', async () => {
    const server = await startTestServer();
    const { gateway, fetchStation } = await createTestStation(server, { storage: STORAGE });
    await connectTestGateway(server, { ...gateway.options, storage: undefined });
    expect((await fetchStation()).storage).toBeNull();
  });

  it('announces no change for the same declaration', async () => {
    const server = await startTestServer();
    const { operator, gateway } = await createTestStation(server, { storage: STORAGE });
    const client = await connectRealtimeClient(server, operator);
    await connectTestGateway(server, gateway.options);
    expect(await client.readMessages()).toEqual([]);
  });
});
