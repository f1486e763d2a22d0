import { describe, expect, it, vi } from 'vitest';
import { createTestStation } from '../../../test/test-gateway.js';
import { startTestServer } from '../../../test/test-server.js';
import { deleteStation } from './station-deletion.js';
import { pendingStationDeletions } from './tables.js';

describe('deleteStation', () => {
  it('finishes on the next start when the telemetry could not be deleted', async () => {
    const server = await startTestServer();
    const { operator, station } = await createTestStation(server);
    const listPending = () => server.context.database.select().from(pendingStationDeletions).all();
    vi.spyOn(server.context.telemetry, 'deleteStation').mockImplementation(() => {
      throw new Error('Disk failure');
    });
    expect(() => deleteStation(server.context, operator.user, station.id, station.name)).toThrow();
    expect(listPending()).toEqual([{ stationId: station.id }]);
    await server.restart();
    expect(listPending()).toEqual([]);
  });
});
