import { expect, test } from 'vitest';
import { createServiceFixture } from '../../../test/field-service.js';
import type { Page } from '../../http/pagination.js';
import type { RepairRequest } from './schemas.js';

async function setUpRequest() {
  const fixture = await createServiceFixture();
  const { id } = await fixture.createRequest();
  const fetchListedOutcome = async () =>
    (await fixture.operator.get<Page<RepairRequest>>('/repair-requests')).body.items[0]?.outcome;
  return { ...fixture, requestId: id, path: `/repair-requests/${id}`, fetchListedOutcome };
}

test('an open request has no outcome', async () => {
  const { fetchListedOutcome } = await setUpRequest();
  expect(await fetchListedOutcome()).toBeNull();
});

test('completing the order closes the request as completed', async () => {
  const { requestId, createOrder, completeOrder, fetchListedOutcome } = await setUpRequest();
  await completeOrder(await createOrder({ requestId }));
  expect(await fetchListedOutcome()).toBe('completed');
});

test('a closing diagnosis closes the request as answered', async () => {
  const { dispatcher, path, fetchListedOutcome } = await setUpRequest();
  await dispatcher.put(`${path}/diagnosis`, { diagnosis: 'Harmless.', close: true });
  expect(await fetchListedOutcome()).toBe('answered');
});

test.each([
  ['operator', 'withdrawn'],
  ['dispatcher', 'answered'],
] as const)('the %s closes a diagnosed request as %s', async (role, expectedOutcome) => {
  const fixture = await setUpRequest();
  await fixture.dispatcher.put(`${fixture.path}/diagnosis`, { diagnosis: 'Harmless.' });
  await fixture[role].post(`${fixture.path}/close`);
  expect(await fixture.fetchListedOutcome()).toBe(expectedOutcome);
});

test('a dispatcher closes a request without a diagnosis as dismissed', async () => {
  const { dispatcher, path, fetchListedOutcome } = await setUpRequest();
  await dispatcher.post(`${path}/close`);
  expect(await fetchListedOutcome()).toBe('dismissed');
});

test('closing a request again keeps its outcome', async () => {
  const { operator, dispatcher, path, fetchListedOutcome } = await setUpRequest();
  await operator.post(`${path}/close`);
  await dispatcher.post(`${path}/close`);
  expect(await fetchListedOutcome()).toBe('withdrawn');
});
