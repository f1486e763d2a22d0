import { connectTestGateway, createStationInput } from '../../test-gateway.js';
import { PRIVATE_TEXT } from '../access-fixture.js';
import { expectStationHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

export const expectations: AccessExpectations = {
  routes: {
    'GET /stations': { outsiders: 200, prepare: ({ operator }) => ({ insider: operator }) },
    'GET /stations/{id}': expectStationHidden(),
    'PATCH /stations/{id}': expectStationHidden({ body: { name: 'Renamed' } }),
    'DELETE /stations/{id}': expectStationHidden({ query: { name: PRIVATE_TEXT } }),
    'GET /stations/{id}/daily-generation': expectStationHidden({
      query: { from: '2026-01-01', to: '2026-01-02' },
    }),
    'PUT /stations/{id}/service-organization': {
      outsiders: 404,
      prepare: ({ server, operator, station }) => ({
        insider: operator,
        id: station.id,
        body: { serviceCode: server.addOrganization().serviceCode },
      }),
    },
    // Any operator may claim a gateway in its pairing window, but only one.
    'POST /stations': {
      outsiders: { operator: 422, dispatcher: 403, technician: 403 },
      prepare: async ({ server, operator, gateway }) => ({
        insider: operator,
        body: createStationInput(gateway.serial),
        insiderBody: createStationInput((await connectTestGateway(server)).serial),
      }),
    },
    'POST /stations/discovery': {
      outsiders: { operator: 422, dispatcher: 403, technician: 403 },
      prepare: async ({ server, operator, gateway }) => ({
        insider: operator,
        body: { gatewaySerial: gateway.serial },
        insiderBody: { gatewaySerial: (await connectTestGateway(server)).serial },
      }),
    },
    'GET /time-zone': {
      outsiders: 200,
      prepare: ({ operator }) => ({ insider: operator, query: { lat: '28', lon: '120' } }),
    },
  },
  serverMessages: {
    'unit.update': { recipient: 'dispatcher', trigger: ({ gateway }) => gateway.sendFrame() },
    'resource.changed station': {
      recipient: 'dispatcher',
      trigger: ({ operator, station }) =>
        operator.patch(`/stations/${station.id}`, { name: 'Renamed' }),
    },
  },
};
