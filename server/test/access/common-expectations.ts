import type { RouteExpectation, RouteRequest } from './expectation-types.js';

type RequestContent = Pick<RouteRequest, 'query' | 'body'>;

/** For a route under `/stations/{id}` that the owner may call and every outsider gets 404 from. */
export function expectStationHidden(content: RequestContent = {}): RouteExpectation {
  return {
    outsiders: 404,
    prepare: ({ operator, station }) => ({ insider: operator, id: station.id, ...content }),
  };
}

/** The same for a route under `/units/{id}`. */
export function expectUnitHidden(content: RequestContent = {}): RouteExpectation {
  return {
    outsiders: 404,
    prepare: ({ operator, unitId }) => ({ insider: operator, id: unitId, ...content }),
  };
}
