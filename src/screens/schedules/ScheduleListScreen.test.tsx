import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, createStation } from '../../../test/factories';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { ScheduleListScreen } from './ScheduleListScreen';

const createSchedule = (id, time) => ({
  id,
  stationId: 'station-1',
  unitId: 'unit-1',
  unitName: 'Unit 1',
  action: 'stop',
  valuePct: null,
  time,
  days: [1],
  enabled: true,
  nextRunAt: null,
  lastRunAt: null,
  lastResult: null,
});

test('a refused switch shows its error although another switch changed after it', async () => {
  const schedules = [createSchedule('first', '06:00'), createSchedule('second', '07:00')];
  await renderScreen(ScheduleListScreen, {
    params: { stationId: 'station-1' },
    routes: {
      'GET /stations/station-1': createStation(),
      'GET /stations/station-1/schedules': () => createPage(schedules),
      'PATCH /schedules/first': createProblem(404, 'not_found'),
      'PATCH /schedules/second': ({ body }) => Object.assign(schedules[1], body),
    },
  });
  fireEvent.press(await screen.findByRole('switch', { name: /06:00/ }));
  fireEvent.press(screen.getByRole('switch', { name: /07:00/ }));

  expect(await screen.findByText(/This no longer exists/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /06:00/ })).toBeChecked();
  expect(await screen.findByRole('switch', { name: /07:00/, checked: false })).toBeOnTheScreen();
});
