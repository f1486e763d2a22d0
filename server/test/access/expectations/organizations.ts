import type { AccessExpectations } from '../expectation-types.js';

/** A dispatcher gets their own organization. */
const outsiders = { operator: 404, dispatcher: 200, technician: 403 };

export const expectations: AccessExpectations = {
  routes: {
    'GET /organization': { outsiders, prepare: ({ dispatcher }) => ({ insider: dispatcher }) },
    'GET /organization/members': {
      outsiders,
      prepare: ({ dispatcher }) => ({ insider: dispatcher }),
    },
    'POST /organization/codes/{kind}/rotation': {
      outsiders,
      prepare: ({ dispatcher }) => ({ insider: dispatcher, id: 'service' }),
    },
    'DELETE /organization/members/{id}': {
      outsiders: { ...outsiders, dispatcher: 404 },
      prepare: ({ dispatcher, technician }) => ({ insider: dispatcher, id: technician.user.id }),
    },
  },
};
