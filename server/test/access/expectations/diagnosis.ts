import { expectUnitHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

export const expectations: AccessExpectations = {
  routes: {
    'GET /units/{id}/temperature': expectUnitHidden(),
    'GET /events/{id}/diagnosis': {
      outsiders: 404,
      prepare: ({ operator, raiseAlarm }) => ({ insider: operator, id: raiseAlarm().id }),
    },
  },
};
