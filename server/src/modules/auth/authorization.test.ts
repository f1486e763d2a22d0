import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/test-server.js';
import { stations, units } from '../stations/tables.js';
import { authorizeStation, authorizeUnit } from './authorization.js';

async function createScenario() {
  const server = await startTestServer();
  const { id: organizationId } = server.addOrganization();
  const clients = {
    owner: server.signInOperator(),
    'other operator': server.signInOperator(),
    'serving dispatcher': server.signInDispatcher(organizationId),
    'other dispatcher': server.signInDispatcher(),
    'removed dispatcher': server.signIn({ role: 'dispatcher' }),
    technician: server.signInTechnician(organizationId),
    'unregistered user': server.signIn(),
  };
  const { database } = server.context;
  database
    .insert(stations)
    .values({
      id: 'station',
      ownerId: clients.owner.user.id,
      serviceOrganizationId: organizationId,
      name: 'Station',
      lat: 0,
      lon: 0,
      timeZone: 'UTC',
      ratedKw: 500,
      levelMin: 100,
      levelMax: 104,
      createdAt: 0,
    })
    .run();
  database
    .insert(units)
    .values({ id: 'unit', stationId: 'station', key: 'u1', name: 'Unit', ratedKw: 500 })
    .run();
  return { context: server.context, clients };
}

function getDecision(authorize) {
  try {
    authorize();
    return 'allowed';
  } catch (error) {
    return error.code;
  }
}

test.each([
  ['owner', 'allowed', 'allowed'],
  ['serving dispatcher', 'allowed', 'forbidden'],
  ['other operator', 'not_found', 'not_found'],
  ['other dispatcher', 'not_found', 'not_found'],
  ['removed dispatcher', 'not_found', 'not_found'],
  ['technician', 'not_found', 'not_found'],
  ['unregistered user', 'not_found', 'not_found'],
])('%s: read is %s, manage and control are %s', async (clientName, read, write) => {
  const { context, clients } = await createScenario();
  const { user } = clients[clientName];

  for (const [action, expected] of Object.entries({ read, manage: write, control: write })) {
    expect(getDecision(() => authorizeStation(context, user, 'station', action))).toBe(expected);
    expect(getDecision(() => authorizeUnit(context, user, 'unit', action))).toBe(expected);
  }
});
