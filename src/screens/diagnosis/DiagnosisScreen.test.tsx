import { fireEvent, screen } from '@testing-library/react-native';
import { createEvent } from '../../../test/eventFactory';
import { createProblem } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/testApp';
import { DiagnosisScreen } from './DiagnosisScreen';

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

test('lists the causes of an offline alarm with their evidence', async () => {
  const evidence = [{ code: 'previous_outages', values: { outageCount: 3 } }];
  await renderDiagnosis({
    ...DIAGNOSIS,
    event: createEvent({ code: 'station_offline', source: 'system', unitId: null, unitName: null }),
    causes: [{ code: 'unstable_link', confidence: 'possible', evidence }],
  });
  expect(await screen.findByText('An unreliable connection')).toBeOnTheScreen();
  expect(screen.getByText('It went offline 3 times in the week before')).toBeOnTheScreen();
});
