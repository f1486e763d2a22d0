import { createEvent } from '../../../test/eventFactory';
import { createRequest } from '../../../test/requestFactories';
import { describeRequest, getNextStep, getStatusBadge } from './requestDisplay';

test('a request from an alarm takes its title and severity', () => {
  const event = createEvent({ source: 'device', code: 'E42', text: 'Oil pump stalled' });
  expect(describeRequest(createRequest({ event, severity: 'critical' }))).toMatchObject({
    title: 'Oil pump stalled',
    tone: 'critical',
  });
});

test('a request without an alarm names its kind and unit, with the note on one line', () => {
  const request = createRequest({
    kind: 'diagnosis',
    unitName: 'Unit 2',
    note: 'Hums\n\nat night',
  });
  expect(describeRequest(request)).toMatchObject({
    title: 'Diagnosis request · Unit 2',
    message: 'Hums at night',
  });
});

test('a follow-up lists its failed checks', () => {
  expect(
    describeRequest(createRequest({ failedItems: ['bearing_oil', 'test_run'] })),
  ).toMatchObject({
    title: 'Follow-up of failed checks',
    message: 'Bearing oil level · Test run',
  });
});

test.each([
  [{ status: 'closed', outcome: 'completed' }, 'Work completed'],
  [{ status: 'closed', outcome: 'answered' }, 'Answered'],
  [{ status: 'closed', outcome: 'withdrawn' }, 'Withdrawn'],
  [{ status: 'closed', outcome: 'dismissed' }, 'Closed without a visit'],
  [{ status: 'open', kind: 'diagnosis', diagnosis: 'Checking.' }, 'Open'],
])('labels %j as %s', (values, expectedLabel) => {
  expect(getStatusBadge(createRequest(values)).label).toBe(expectedLabel);
});

const createOrder = (status, technician = { id: 'user-2' }) => ({ status, technician });

test.each([
  ['open', [createOrder('cancelled')], 'dispatcher'],
  ['assigned', [createOrder('assigned', null)], 'dispatcher'],
  ['assigned', [createOrder('completed'), createOrder('assigned')], 'en_route'],
  ['assigned', [createOrder('assigned'), createOrder('en_route')], 'on_site'],
  ['assigned', [createOrder('on_site')], 'completed'],
  ['closed', [createOrder('completed')], null],
])('a request that is %s with orders %j awaits %s', (status, orders, expectedStep) => {
  expect(getNextStep({ status, orders })).toBe(expectedStep);
});
