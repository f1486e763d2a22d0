import type { AccessExpectations } from '../expectation-types.js';

export const expectations: AccessExpectations = {
  clientMessages: {
    authenticate: {
      replies: ['authenticated', 'error'],
      prepare: () => ({ type: 'authenticate', token: 'invalid' }),
    },
    ping: { replies: ['authenticated', 'pong'], prepare: () => ({ type: 'ping' }) },
    subscribe: {
      replies: ['authenticated', 'subscribed'],
      prepare: ({ station }) => ({ type: 'subscribe', stationIds: [station.id] }),
    },
  },
};
