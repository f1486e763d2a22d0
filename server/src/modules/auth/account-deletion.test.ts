import { describe, expect, it } from 'vitest';
import { connectRealtimeClient } from '../../../test/realtime-client.js';
import { connectPhone, setUpNotifications } from '../../../test/test-notifications.js';
import { startTestServer } from '../../../test/test-server.js';
import { CLOSE_CODES } from '../realtime/connection.js';

function listTableNames(server) {
  const sql = "select name from sqlite_master where type = 'table'";
  return server.context.database.$client.prepare(sql).pluck().all();
}

describe('account deletion', () => {
  it('is refused while the operator has a station', async () => {
    const { operator } = await setUpNotifications();
    const response = await operator.delete('/me');
    expect(response.body).toMatchObject({ status: 409, code: 'stations_remain', stationCount: 1 });
  });

  it('revokes the token and closes its socket', async () => {
    const server = await startTestServer();
    const technician = server.signInTechnician(server.addOrganization().id);
    const client = await connectRealtimeClient(server, technician);
    expect((await technician.delete('/me')).status).toBe(204);
    expect(await client.closeCode).toBe(CLOSE_CODES.unauthorized);
    expect((await technician.get('/me')).status).toBe(401);
  });

  it('leaves no name, address or installation id in any table', async () => {
    const { server, operator, station, addEvent } = await setUpNotifications({
      pushSender: undefined,
    });
    await operator.patch('/me', { displayName: 'Deleted Name' });
    await operator.patch('/me/notification-preferences', { newsEnabled: false });
    await connectPhone(server, operator, 'deleted-installation');
    addEvent();
    const options = { category: 'chat', authorId: operator.user.id };
    const dispatcherId = server.signInDispatcher().user.id;
    server.context.pushSender.send(dispatcherId, 'info', 'Deleted Name', 'Hello', options);
    await operator.delete(`/stations/${station.id}?name=Stone%20Creek`);
    await operator.delete('/me');

    const { $client } = server.context.database;
    const content = JSON.stringify(
      listTableNames(server).map(name => $client.prepare(`select * from "${name}"`).all()),
    );
    for (const value of ['Deleted Name', 'deleted-installation', operator.user.email]) {
      expect(content).not.toContain(value);
    }
  });

  it('is blocked by no foreign key but the ownership of a station', async () => {
    const server = await startTestServer();
    const blockingKeys = listTableNames(server).flatMap(name =>
      server.context.database.$client
        .pragma(`foreign_key_list("${name}")`)
        .filter(key => key.table === 'users' && !['CASCADE', 'SET NULL'].includes(key.on_delete))
        .map(key => `${name}.${key.from}`),
    );
    expect(blockingKeys).toEqual(['stations.owner_id']);
  });
});
