import type { AccessFixture } from '../access-fixture.js';
import { expectStationHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

const rule = { metric: 'temp', op: 'gt', threshold: 70, durationS: 10, level: 'critical' };

async function prepareRule({ operator, station }: AccessFixture) {
  const { body } = await operator.post<{ id: string }>(`/stations/${station.id}/alarm-rules`, rule);
  return { insider: operator, id: body.id };
}

export const expectations: AccessExpectations = {
  routes: {
    'GET /stations/{id}/alarm-rules': expectStationHidden(),
    'POST /stations/{id}/alarm-rules': expectStationHidden({ body: rule }),
    'PUT /alarm-rules/{id}': {
      outsiders: 404,
      prepare: async fixture => ({ ...(await prepareRule(fixture)), body: rule }),
    },
    'DELETE /alarm-rules/{id}': { outsiders: 404, prepare: prepareRule },
  },
};
