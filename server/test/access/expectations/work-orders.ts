import { randomUUID } from 'node:crypto';
import type { AccessExpectations, RouteExpectation } from '../expectation-types.js';

function expectOrderHidden(role: 'dispatcher' | 'technician', body?: object): RouteExpectation {
  return {
    outsiders: 404,
    prepare: async fixture => ({
      insider: fixture[role],
      id: (await fixture.createOrder()).id,
      body,
    }),
  };
}

function expectOwnOrdersOnly(filterName?: 'stationId' | 'technicianId'): RouteExpectation {
  return {
    outsiders: 200,
    async prepare({ technician, createOrder }) {
      const order = await createOrder();
      return {
        insider: technician,
        query: filterName && { [filterName]: String(order[filterName]) },
      };
    },
  };
}

export const expectations: AccessExpectations = {
  routes: {
    'GET /work-orders': [
      expectOwnOrdersOnly(),
      expectOwnOrdersOnly('stationId'),
      expectOwnOrdersOnly('technicianId'),
    ],
    'POST /work-orders': {
      outsiders: 404,
      prepare: ({ dispatcher, technician, station }) => ({
        insider: dispatcher,
        body: {
          stationId: station.id,
          type: 'patrol',
          technicianId: technician.user.id,
          dueDate: '2099-01-01',
        },
      }),
    },
    'GET /work-orders/{id}': expectOrderHidden('technician'),
    'GET /work-orders/{id}/readings': expectOrderHidden('technician'),
    'PATCH /work-orders/{id}': expectOrderHidden('dispatcher', { dueDate: '2099-01-02' }),
    'POST /work-orders/{id}/cancel': expectOrderHidden('dispatcher', {}),
    'POST /work-orders/{id}/updates': expectOrderHidden('technician', {
      id: randomUUID(),
      type: 'arrive',
      occurredAt: '2026-01-01T00:00:00Z',
    }),
  },
  serverMessages: {
    'resource.changed work-order': {
      recipient: 'technician',
      trigger: ({ createOrder }) => createOrder(),
    },
  },
};
