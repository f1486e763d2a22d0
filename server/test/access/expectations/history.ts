import { expectStationHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

const query = { metric: 'kwh', range: 'day' };

export const expectations: AccessExpectations = {
  routes: {
    'GET /stations/{id}/history': expectStationHidden({ query }),
    'GET /stations/{id}/history.csv': expectStationHidden({ query }),
  },
};
