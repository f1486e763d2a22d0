import type { AccessExpectations } from '../expectation-types.js';

export const expectations: AccessExpectations = {
  routes: {
    'GET /me/notification-preferences': {
      outsiders: 200,
      prepare: ({ operator }) => ({ insider: operator }),
    },
    'PATCH /me/notification-preferences': {
      outsiders: 200,
      prepare: ({ operator }) => ({ insider: operator, body: { newsEnabled: false } }),
    },
    'POST /me/test-notification': {
      outsiders: 204,
      prepare: ({ operator }) => ({ insider: operator }),
    },
  },
  serverMessages: {
    'notification.new': { recipient: 'operator', trigger: ({ raiseAlarm }) => raiseAlarm() },
  },
  clientMessages: {
    'notifications.start': {
      replies: ['authenticated'],
      prepare({ raiseAlarm }) {
        raiseAlarm();
        return { type: 'notifications.start', pushClientId: 'phone' };
      },
    },
    'notification.confirm': {
      replies: ['authenticated'],
      prepare: ({ raiseAlarm }) => ({
        type: 'notification.confirm',
        id: raiseAlarm().id,
        displayed: true,
      }),
    },
  },
};
