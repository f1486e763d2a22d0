import { randomUUID } from 'node:crypto';
import { type AccessFixture, PRIVATE_TEXT } from '../access-fixture.js';
import type { AccessExpectations } from '../expectation-types.js';

async function prepareRequest({ dispatcher, createRequest }: AccessFixture) {
  return { insider: dispatcher, id: (await createRequest({ note: PRIVATE_TEXT })).id };
}

export const expectations: AccessExpectations = {
  routes: {
    'GET /repair-requests': [
      {
        outsiders: 200,
        prepare: async fixture => ({ insider: (await prepareRequest(fixture)).insider }),
      },
      {
        outsiders: 200,
        prepare: async ({ operator, createRequest }) => ({
          insider: operator,
          query: { stationId: (await createRequest()).stationId },
        }),
      },
    ],
    'POST /repair-requests': {
      outsiders: 404,
      prepare: ({ operator, station }) => ({
        insider: operator,
        body: { id: randomUUID(), stationId: station.id },
      }),
    },
    'GET /repair-requests/{id}': { outsiders: 404, prepare: prepareRequest },
    'POST /repair-requests/{id}/close': { outsiders: 404, prepare: prepareRequest },
    'PUT /repair-requests/{id}/diagnosis': {
      outsiders: 404,
      prepare: async fixture => ({
        ...(await prepareRequest(fixture)),
        body: { diagnosis: 'Worn seal' },
      }),
    },
  },
  serverMessages: {
    'resource.changed repair-request': { recipient: 'dispatcher', trigger: prepareRequest },
  },
};
