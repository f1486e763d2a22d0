import type { AccessExpectations } from '../expectation-types.js';

const identifier = 'newcomer@example.com';

export const expectations: AccessExpectations = {
  routes: {
    'GET /health': {
      anonymous: 200,
      outsiders: 200,
      prepare: ({ operator }) => ({ insider: operator }),
    },
    'POST /auth/request': {
      anonymous: 202,
      // The anonymous caller's code was sent less than a minute ago.
      outsiders: 429,
      prepare: ({ operator }) => ({ insider: operator, body: { identifier } }),
    },
    'POST /auth/verify': {
      anonymous: 422,
      outsiders: 422,
      prepare: ({ operator }) => ({
        insider: operator,
        body: { identifier: operator.user.email, code: '000000' },
      }),
    },
    'POST /auth/sign-out': { outsiders: 204, prepare: ({ operator }) => ({ insider: operator }) },
    'GET /me': { outsiders: 200, prepare: ({ operator }) => ({ insider: operator }) },
    'PATCH /me': {
      outsiders: 200,
      prepare: ({ operator }) => ({ insider: operator, body: { language: 'zh' } }),
    },
    'DELETE /me': {
      outsiders: { operator: 409, dispatcher: 204, technician: 204 },
      prepare: ({ technician }) => ({ insider: technician }),
    },
    'POST /me/registration': {
      outsiders: 409,
      prepare: ({ server }) => ({
        insider: server.signIn(),
        body: { role: 'operator', displayName: 'Newcomer' },
      }),
    },
    'POST /me/organization': {
      outsiders: { operator: 403, dispatcher: 409, technician: 409 },
      prepare: ({ server, organization }) => ({
        insider: server.signInTechnician(),
        body: { invitationCode: organization.technicianInvitationCode },
      }),
    },
  },
};
