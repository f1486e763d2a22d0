import { randomUUID } from 'node:crypto';
import type { AccessFixture } from '../access-fixture.js';
import { expectUnitHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

const command = { id: randomUUID(), action: 'start' };

async function prepareCommand({ operator, unitId }: AccessFixture) {
  await operator.post(`/units/${unitId}/commands`, command);
  return { insider: operator, id: command.id };
}

export const expectations: AccessExpectations = {
  routes: {
    'POST /units/{id}/commands': expectUnitHidden({ body: command }),
    'GET /units/{id}/commands': expectUnitHidden(),
    'GET /commands/{id}': { outsiders: 404, prepare: prepareCommand },
  },
  serverMessages: { 'command.status': { recipient: 'operator', trigger: prepareCommand } },
};
