import { randomUUID } from 'node:crypto';
import { type AccessFixture, PRIVATE_TEXT } from '../access-fixture.js';
import type { AccessExpectations, RouteExpectation } from '../expectation-types.js';

async function prepareChat({ operator, dispatcher }: AccessFixture) {
  const { body } = await operator.get<{ items: [{ id: string }] }>('/chats');
  const { id } = body.items[0];
  await operator.post(`/chats/${id}/messages`, { id: randomUUID(), text: PRIVATE_TEXT });
  return { insider: dispatcher, id };
}

function expectChatHidden(body?: object): RouteExpectation {
  return { outsiders: 404, prepare: async fixture => ({ ...(await prepareChat(fixture)), body }) };
}

const ownChatsOnly: RouteExpectation = {
  outsiders: 200,
  prepare: async fixture => ({ insider: (await prepareChat(fixture)).insider }),
};

export const expectations: AccessExpectations = {
  routes: {
    'GET /chats': ownChatsOnly,
    'POST /chats': {
      outsiders: 404,
      prepare: ({ dispatcher, operator }) => ({
        insider: dispatcher,
        body: { userId: operator.user.id },
      }),
    },
    'GET /unread-message-count': ownChatsOnly,
    'GET /chats/{id}': expectChatHidden(),
    'GET /chats/{id}/messages': expectChatHidden(),
    'POST /chats/{id}/messages': expectChatHidden({ id: randomUUID(), text: 'Hello' }),
    'PUT /chats/{id}/read-position': expectChatHidden({ sequence: 1 }),
  },
  serverMessages: {
    'chat.message': { recipient: 'dispatcher', trigger: prepareChat },
    'resource.changed chat': {
      recipient: 'operator',
      async trigger(fixture) {
        const { insider, id } = await prepareChat(fixture);
        await insider.put(`/chats/${id}/read-position`, { sequence: 1 });
      },
    },
  },
};
