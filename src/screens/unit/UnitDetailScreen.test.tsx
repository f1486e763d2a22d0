import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createEvent } from '../../../test/eventFactory';
import {
  createCommand,
  createPage,
  createStation,
  createUnit,
  createUser,
} from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { useConnectionStore } from '../../store/connection';
import { UnitDetailScreen } from './UnitDetailScreen';

const SEND_ROUTE = 'POST /units/unit-1/commands';

const getButton = name => screen.getByRole('button', { name });
const pressButton = async name => fireEvent.press(await screen.findByRole('button', { name }));
const listEnabledControls = () =>
  ['Start', 'Stop', 'Set output'].filter(name =>
    screen.queryByRole('button', { name, disabled: false }),
  );

async function renderUnit({ unit, station, routes, user } = {}) {
  const app = await renderScreen(UnitDetailScreen, {
    user,
    params: { stationId: 'station-1', unitId: 'unit-1' },
    routes: {
      'GET /stations/station-1': createStation({ units: [createUnit(unit)], ...station }),
      'GET /units/unit-1/commands': createPage([]),
      [SEND_ROUTE]: ({ body }) => createCommand(body),
      ...routes,
    },
  });
  await screen.findByText('Water flow');
  return {
    ...app,
    listSentBodies: () => app.server.listRequests(SEND_ROUTE).map(({ body }) => body),
  };
}

async function renderSentStop() {
  const app = await renderUnit();
  await pressButton('Stop');
  await pressButton('Stop unit');
  await screen.findByText('Stopping Unit 1');
  const publishStatus = status =>
    app.server.publishMessage({
      type: 'command.status',
      command: createCommand({ ...app.listSentBodies()[0], status }),
    });
  return { ...app, publishStatus };
}

test.each([
  [{ state: 'stopped' }, ['Start']],
  [{ state: 'starting' }, ['Stop']],
  [{ state: 'running' }, ['Stop', 'Set output']],
  [{ state: 'fault' }, ['Stop']],
  [{ state: 'running', controlMode: 'local' }, ['Stop']],
  [{ state: 'offline' }, []],
])('a unit with %j enables %j', async (unit, expected) => {
  await renderUnit({ unit });
  expect(listEnabledControls()).toEqual(expected);
});

test('an offline station disables the controls and shows the last-seen time in its zone', async () => {
  const lastSeenAt = '2020-06-01T01:12:00Z';
  await renderUnit({
    station: { online: false, lastSeenAt },
    unit: { state: 'offline', updatedAt: lastSeenAt },
  });
  expect(listEnabledControls()).toEqual([]);
  expect(screen.getByText(/Last seen 1 Jun 2020 09:12/)).toBeOnTheScreen();
});

test('a lost socket greys the values and disables the controls', async () => {
  await renderUnit();
  const getValueColor = () =>
    screen
      .getByText('310')
      .props.style.flat()
      .find(style => style?.color).color;
  const liveColor = getValueColor();
  act(() => useConnectionStore.setState({ status: 'disconnected' }));
  expect(getValueColor()).not.toBe(liveColor);
  expect(listEnabledControls()).toEqual([]);
  expect(screen.getByText('This phone is offline')).toBeOnTheScreen();
});

test('the worst active alarm of this unit is shown', async () => {
  const createUnitEvent = overrides =>
    createEvent({ unitId: 'unit-1', unitName: 'Unit 1', ...overrides });
  const events = [
    createEvent({ id: 'other-unit' }),
    createUnitEvent({ id: 'critical' }),
    createUnitEvent({ id: 'warning', level: 'warning', code: 'unit_fault', parameters: {} }),
  ];
  await renderUnit({
    station: { worstAlarmLevel: 'critical' },
    routes: { 'GET /stations/station-1/events': createPage(events) },
  });
  expect(await screen.findByRole('button', { name: /Unit 1 is running hot/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Unit 2|has a fault/)).toBeNull();
});

test('a dispatcher gets no controls', async () => {
  await renderUnit({ user: createUser({ id: 'user-2', role: 'dispatcher' }) });
  expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull();
});

test('Start names the last set output and sends nothing before confirmation', async () => {
  const { listSentBodies } = await renderUnit({ unit: { state: 'stopped', lastOutputPct: 80 } });
  await pressButton('Start');
  expect(await screen.findByText(/last set output, 80 %/)).toBeOnTheScreen();
  expect(listSentBodies()).toEqual([]);
});

test('a Start that fails on the network shows an error and is not sent after a reconnect', async () => {
  const { server, platform, listSentBodies } = await renderUnit({
    unit: { state: 'stopped' },
    routes: { [SEND_ROUTE]: ({ incoming }) => void incoming.socket.destroy() },
  });
  await pressButton('Start');
  await pressButton('Start unit');
  await screen.findByText(/It won’t be sent again/);

  server.routes['GET /stations/station-1'] = createStation({
    units: [createUnit({ name: 'Refetched' })],
  });
  act(() => platform.setOnline(false));
  expect(getButton('Start unit')).toBeDisabled();
  act(() => platform.setOnline(true));
  await screen.findByText('Start Refetched?');
  expect(listSentBodies()).toHaveLength(1);
});

test('a manual retry repeats the command id', async () => {
  const { listSentBodies } = await renderUnit({
    routes: { [SEND_ROUTE]: createProblem(500, 'internal_error') },
  });
  await pressButton('Stop');
  await pressButton('Stop unit');
  await screen.findByText(/It won’t be sent again/);
  await pressButton('Stop unit');
  await waitFor(() => expect(listSentBodies()).toHaveLength(2));
  expect(listSentBodies()[1].id).toBe(listSentBodies()[0].id);
});

test('a timeout is shown and announced as an unknown outcome', async () => {
  const { publishStatus } = await renderSentStop();
  publishStatus('timeout');
  expect(await screen.findByText('Timed out')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Unit 1: outcome unknown',
  );
});

test('a result that overtakes the response is kept', async () => {
  const { server } = await renderUnit();
  server.routes[SEND_ROUTE] = async ({ body }) => {
    server.publishMessage({
      type: 'command.status',
      command: createCommand({ ...body, status: 'done' }),
    });
    await screen.findByText('Unit 1 has stopped');
    server.routes['GET /units/unit-1/commands'] = createPage([createCommand(body)]);
    return createCommand(body);
  };
  await pressButton('Stop');
  await pressButton('Stop unit');
  await screen.findByText(/· Owner/, { includeHiddenElements: true });
  expect(screen.getByText('Unit 1 has stopped')).toBeOnTheScreen();
});

test('a result after "Continue in background" appears as a toast', async () => {
  const { publishStatus } = await renderSentStop();
  await pressButton('Continue in background');
  await waitFor(() => expect(screen.queryByText('Command submitted')).not.toBeOnTheScreen());
  publishStatus('done');
  expect(await screen.findByText('Unit 1 has stopped')).toBeOnTheScreen();
});

test('a Stop refused for an open command offers "Stop anyway", which supersedes it', async () => {
  const refusal = createProblem(409, 'command_open', { command: createCommand() });
  const { listSentBodies } = await renderUnit({
    routes: { [SEND_ROUTE]: ({ body }) => (body.supersede ? createCommand(body) : refusal) },
  });
  await pressButton('Stop');
  await pressButton('Stop unit');
  await screen.findByText(/“Start” is still in progress/);
  await pressButton('Stop anyway');
  await screen.findByText('Stopping Unit 1');
  expect(listSentBodies().map(body => body.supersede)).toEqual([undefined, true]);
});

test.each([
  ['101', 'Enter 100 or less.'],
  ['39', 'This unit needs at least 200 kW (40 %).'],
])('Set output refuses %s', async (text, message) => {
  await renderUnit({ unit: { minKw: 200 } });
  await pressButton('Set output');
  fireEvent.changeText(screen.getByLabelText('Percent of rated power'), text);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton(/^Set to/)).toBeDisabled();
});

test('Set output sends 0 %', async () => {
  const { listSentBodies } = await renderUnit();
  await pressButton('Set output');
  fireEvent.changeText(screen.getByLabelText('Percent of rated power'), '0');
  await pressButton('Set to 0 %');
  await screen.findByText('Setting Unit 1 to 0 %');
  expect(listSentBodies()).toMatchObject([{ action: 'set_output', valuePct: 0 }]);
});
