import { type AccessFixture, PRIVATE_TEXT } from '../access-fixture.js';
import type { AccessExpectations } from '../expectation-types.js';

const content = { title: PRIVATE_TEXT, body: PRIVATE_TEXT };

/** The unassigned technician is the publisher's staff, and reads its news. */
const readOnlyForStaff = { operator: 404, dispatcher: 404, technician: 403 };

async function prepareNews({ dispatcher }: AccessFixture) {
  const { body } = await dispatcher.post<{ id: string }>('/news', content);
  return { insider: dispatcher, id: body.id };
}

export const expectations: AccessExpectations = {
  routes: {
    'GET /news': {
      outsiders: 200,
      sharedWith: ['technician'],
      prepare: async fixture => ({ insider: (await prepareNews(fixture)).insider }),
    },
    'GET /news/{id}': {
      outsiders: { ...readOnlyForStaff, technician: 200 },
      sharedWith: ['technician'],
      prepare: prepareNews,
    },
    'POST /news': {
      outsiders: { operator: 403, dispatcher: 409, technician: 403 },
      async prepare(fixture) {
        const { insider, id } = await prepareNews(fixture);
        return { insider, body: { id, title: 'Replaced', body: 'Replaced' } };
      },
    },
    'PUT /news/{id}': {
      outsiders: readOnlyForStaff,
      prepare: async fixture => ({
        ...(await prepareNews(fixture)),
        body: { title: 'Edited', body: 'Edited' },
      }),
    },
    'DELETE /news/{id}': { outsiders: readOnlyForStaff, prepare: prepareNews },
  },
  serverMessages: {
    'resource.changed news': {
      recipient: 'operator',
      sharedWith: ['technician'],
      async trigger(fixture) {
        await prepareNews(fixture);
        fixture.server.clock.advance(1000);
      },
    },
  },
};
