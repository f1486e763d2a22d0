import { expectStationHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

export const expectations: AccessExpectations = {
  routes: {
    'GET /stations/{id}/weather': expectStationHidden(),
    'GET /stations/{id}/water-forecast': expectStationHidden(),
  },
};
