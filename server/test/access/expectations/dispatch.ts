import type { AccessFixture } from '../access-fixture.js';
import type { AccessExpectations } from '../expectation-types.js';

/** A dispatcher gets their own organization's board and technicians. */
const outsiders = { operator: 404, dispatcher: 200, technician: 403 };

async function prepareBoard({ dispatcher, createRequest, createOrder }: AccessFixture) {
  await createRequest();
  await createOrder();
  return { insider: dispatcher };
}

export const expectations: AccessExpectations = {
  routes: {
    'GET /dispatch-board': [
      { outsiders, prepare: prepareBoard },
      {
        outsiders,
        prepare: async fixture => ({
          ...(await prepareBoard(fixture)),
          query: { stationId: fixture.station.id },
        }),
      },
    ],
    'GET /technicians': { outsiders, prepare: prepareBoard },
  },
};
