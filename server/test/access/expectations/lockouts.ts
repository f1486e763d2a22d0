import type { AccessFixture } from '../access-fixture.js';
import { expectUnitHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

async function prepareLockout({ operator, unitId }: AccessFixture) {
  const { body } = await operator.post<{ id: string }>(`/units/${unitId}/lockouts`, {});
  return { insider: operator, id: body.id };
}

export const expectations: AccessExpectations = {
  routes: {
    'POST /units/{id}/lockouts': expectUnitHidden({ body: {} }),
    'GET /me/lockouts': { outsiders: 200, prepare: prepareLockout },
    'DELETE /lockouts/{id}': { outsiders: 404, prepare: prepareLockout },
    'POST /lockouts/{id}/override': {
      outsiders: 404,
      prepare: async fixture => ({ ...(await prepareLockout(fixture)), body: { reason: 'Flood' } }),
    },
  },
};
