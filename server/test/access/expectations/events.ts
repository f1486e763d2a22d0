import { expectStationHidden } from '../common-expectations.js';
import type { AccessExpectations, RouteExpectation } from '../expectation-types.js';

const hiddenEvent: RouteExpectation = {
  outsiders: 404,
  prepare: ({ operator, raiseAlarm }) => ({ insider: operator, id: raiseAlarm().id }),
};

const ownEventsOnly: RouteExpectation = {
  outsiders: 200,
  prepare({ operator, raiseAlarm }) {
    raiseAlarm();
    return { insider: operator };
  },
};

export const expectations: AccessExpectations = {
  routes: {
    'GET /stations/{id}/events': expectStationHidden(),
    'GET /events': [
      ownEventsOnly,
      {
        outsiders: 200,
        prepare: ({ operator, raiseAlarm }) => ({
          insider: operator,
          query: { unitId: String(raiseAlarm().unitId) },
        }),
      },
    ],
    'GET /alarm-summary': [
      ownEventsOnly,
      {
        outsiders: 404,
        prepare: ({ operator, station }) => ({
          insider: operator,
          query: { stationId: station.id },
        }),
      },
    ],
    'GET /events/{id}': hiddenEvent,
    'GET /events/{id}/readings': hiddenEvent,
    'POST /events/{id}/acknowledgement': hiddenEvent,
  },
  serverMessages: {
    'event.new': { recipient: 'dispatcher', trigger: ({ raiseAlarm }) => raiseAlarm() },
    'event.changed': {
      recipient: 'dispatcher',
      trigger: ({ operator, raiseAlarm }) =>
        operator.post(`/events/${raiseAlarm().id}/acknowledgement`),
    },
  },
};
