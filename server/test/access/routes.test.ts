import { expect, test } from 'vitest';
import { createAccessFixture, findLeaks, listOutsiders } from './access-fixture.js';
import { listDocumentedRoutes, routeExpectations } from './load-expectations.js';
import { sendRequest } from './send-request.js';

test('every route in the OpenAPI file has an access expectation', () => {
  expect(routeExpectations.map(([route]) => route).sort()).toEqual(listDocumentedRoutes().sort());
});

const cases = routeExpectations.flatMap(([route, value]) =>
  [value].flat().map(expectation => [route, expectation] as const),
);

test.each(cases)('%s gives outsiders nothing', async (route, expectation) => {
  const { outsiders, anonymous = 401, sharedWith } = expectation;
  const fixture = await createAccessFixture();
  const request = await expectation.prepare(fixture);
  const { insider, insiderBody = request.body, ...sent } = request;
  const callers = [{ role: undefined, client: undefined }, ...listOutsiders(fixture)].map(
    ({ role, client }) => ({
      name: role ?? 'anonymous',
      token: client?.token,
      secrets: role && sharedWith?.includes(role) ? [] : fixture.listSecrets(role),
      expectedStatus: role
        ? typeof outsiders === 'number'
          ? outsiders
          : outsiders[role]
        : anonymous,
    }),
  );

  for (const { name, token, secrets, expectedStatus } of callers) {
    const dataBefore = fixture.dumpDatabase();
    const { status, text } = await sendRequest(fixture, route, request, token);
    expect(status, `${name}: ${text}`).toBe(expectedStatus);
    expect(findLeaks(secrets, text, sent), name).toEqual([]);
    if ([401, 403, 404].includes(status)) expect(fixture.dumpDatabase(), name).toBe(dataBefore);
  }

  // A public route has no insider.
  if (anonymous !== 401) return;
  const { status, text } = await sendRequest(
    fixture,
    route,
    { ...request, body: insiderBody },
    insider.token,
  );
  expect(status, `insider: ${text}`).toBeLessThan(300);
});
