import { fireEvent, screen } from '@testing-library/react-native';
import { createEvent } from '../../../test/eventFactory';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { DiagnosisScreen } from './DiagnosisScreen';
import { formatEvidence } from './evidenceText';

const event = createEvent();
const DIAGNOSIS = {
  event,
  span: 'close',
  resolution: null,
  readings: { ts: event.ts, maxGapS: 0, times: [], series: [] },
  normalTempC: [],
  commands: [],
  events: [],
  units: [],
  assessed: true,
  causes: [],
};

const renderDiagnosis = handler =>
  renderScreen(DiagnosisScreen, {
    params: { eventId: event.id },
    routes: { [`GET /events/${event.id}/diagnosis`]: handler },
  });

test('says when the readings support no cause', async () => {
  await renderDiagnosis(DIAGNOSIS);
  expect(await screen.findByText('The readings point to no cause')).toBeOnTheScreen();
});

test('keeps the causes when another span fails to load', async () => {
  const causes = [{ code: 'overload', confidence: 'likely', evidence: [] }];
  await renderDiagnosis(({ query }) =>
    query.has('span') ? createProblem(403, 'forbidden') : { ...DIAGNOSIS, causes },
  );
  await fireEvent.press(await screen.findByRole('radio', { name: 'Week' }));
  expect(await screen.findByText('Your account isn’t allowed to do this.')).toBeOnTheScreen();
  expect(screen.getByText('Overload')).toBeOnTheScreen();
});

test.each([
  ['sister_excess', { unitName: 'Unit 2', excessC: 0.8 }, 'Unit 2 was +1 °C from its own usual'],
  ['rain', { rainMm: 42.2 }, '42 mm of rain fell in the 24 hours before'],
  [
    'level_change',
    { fromM: 104, toM: 104.85, durationMs: 6 * 3_600_000 },
    'The water went from 104.00 m to 104.85 m in 6 h',
  ],
  [
    'command',
    { action: 'stop', unitName: 'Unit 1', durationMs: 120_000 },
    'Unit 1 got the command “Stop” 2 min before',
  ],
])('formats the values of %s by their names', (code, values, expected) => {
  expect(formatEvidence({ code, values })).toBe(expected);
});
