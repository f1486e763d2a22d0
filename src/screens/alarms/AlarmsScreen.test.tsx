import { fireEvent, screen } from '@testing-library/react-native';
import { createEvent } from '../../../test/eventFactory';
import { createPage, createStation } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { i18n } from '../../i18n/i18n';
import { AlarmsScreen } from './AlarmsScreen';

const renderAlarms = (routes = {}) =>
  renderScreen(AlarmsScreen, {
    routes: { 'GET /stations': createPage([]), 'GET /events': createPage([]), ...routes },
  });

test('shows an alarm from event.new without waiting for the list to refetch', async () => {
  const { server } = await renderAlarms();
  await screen.findByText('No active alarms');
  server.routes['GET /events'] = () => new Promise(() => {});
  server.publishMessage({ type: 'event.new', event: createEvent() });
  expect(await screen.findByText('Unit 2 is running hot')).toBeTruthy();
});

test('removes a cleared alarm on event.changed without waiting for the list to refetch', async () => {
  const event = createEvent();
  const { server } = await renderAlarms({ 'GET /events': createPage([event]) });
  await screen.findByText('Unit 2 is running hot');
  server.routes['GET /events'] = () => new Promise(() => {});
  const clearedEvent = { ...event, active: false, clearedAt: event.ts };
  server.publishMessage({ type: 'event.changed', event: clearedEvent });
  expect(await screen.findByText('No active alarms')).toBeTruthy();
});

test('asks for the active alarms worst level first', async () => {
  const { server } = await renderAlarms();
  await screen.findByText('No active alarms');
  expect(server.listRequests('GET /events')[0].query.get('order')).toBe('severity');
});

test('offers Retry, and does not report calm, when the list fails to load', async () => {
  await renderAlarms({ 'GET /events': createProblem(403, 'forbidden') });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
  expect(screen.queryByText('No active alarms')).toBeNull();
});

test('asks the server for the selected level', async () => {
  await renderAlarms({
    'GET /events': ({ query }) =>
      createPage(query.get('level') === 'critical' ? [createEvent()] : []),
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Critical' }));
  expect(await screen.findByText('Unit 2 is running hot')).toBeTruthy();
});

test('filters by a station that only the server search finds', async () => {
  const firstPage = Array.from({ length: 9 }, (_, index) =>
    createStation({ id: `weir-${index}`, name: `Weir ${index}` }),
  );
  await renderAlarms({
    'GET /stations': ({ query }) =>
      query.get('search') === 'maple'
        ? createPage([createStation({ id: 'maple', name: 'Maple Falls' })])
        : { items: firstPage, nextCursor: 'second' },
    'GET /stations/maple/events': createPage([createEvent({ stationId: 'maple' })]),
  });

  fireEvent.press(screen.getByRole('button', { name: i18n.t('alarms.filter.title') }));
  fireEvent.changeText(await screen.findByPlaceholderText(i18n.t('stations.search')), ' maple ');
  fireEvent.press(await screen.findByRole('radio', { name: 'Maple Falls' }));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(await screen.findByText('Unit 2 is running hot')).toBeTruthy();
  expect(
    screen.getByText(i18n.t('alarms.filter.applied', { filters: 'Maple Falls' })),
  ).toBeTruthy();
});
