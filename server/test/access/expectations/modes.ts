import { expectStationHidden, expectUnitHidden } from '../common-expectations.js';
import type { AccessExpectations } from '../expectation-types.js';

const body = { mode: 'coordinated', targetKw: 400 };

export const expectations: AccessExpectations = {
  routes: {
    'PUT /stations/{id}/mode': expectStationHidden({ body }),
    'POST /stations/{id}/mode/preview': expectStationHidden({ body }),
    'POST /units/{id}/resume': expectUnitHidden(),
  },
};
