import type { AccessFixture } from '../access-fixture.js';
import { expectStationHidden, expectUnitHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

const schedule = { action: 'start', time: '06:00', days: [1] };

async function prepareSchedule({ operator, unitId }: AccessFixture) {
  const { body } = await operator.post<{ id: string }>(`/units/${unitId}/schedules`, schedule);
  return { insider: operator, id: body.id };
}

export const expectations: AccessExpectations = {
  routes: {
    'GET /stations/{id}/schedules': expectStationHidden(),
    'POST /units/{id}/schedules': expectUnitHidden({ body: schedule }),
    'PATCH /schedules/{id}': {
      outsiders: 404,
      prepare: async fixture => ({ ...(await prepareSchedule(fixture)), body: { enabled: false } }),
    },
    'DELETE /schedules/{id}': { outsiders: 404, prepare: prepareSchedule },
  },
  serverMessages: {
    'resource.changed schedule': { recipient: 'operator', trigger: prepareSchedule },
  },
};
