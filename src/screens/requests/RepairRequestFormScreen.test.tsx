import { fireEvent, screen } from '@testing-library/react-native';
import { createStation } from '../../../test/factories';
import { renderScreen } from '../../../test/testApp';
import { getQueueItems } from '../../offline/offlineQueue';
import { RepairRequestFormScreen } from './RepairRequestFormScreen';

const renderForm = station =>
  renderScreen(RepairRequestFormScreen, {
    params: { stationId: station.id, kind: 'repair' },
    routes: { [`GET /stations/${station.id}`]: station },
  });

test('a station without a service organization asks for a service code instead of sending', async () => {
  await renderForm(createStation({ serviceOrganizationId: null, serviceOrganizationName: null }));
  await screen.findByRole('button', { name: 'Enter service code' });
  expect(screen.queryByRole('button', { name: 'Send request' })).not.toBeOnTheScreen();
});

test('a note over the limit is kept and not queued', async () => {
  await renderForm(createStation({ serviceOrganizationId: 'organization-1' }));
  const note = '水'.repeat(4001);
  fireEvent.changeText(await screen.findByLabelText('Note (optional)'), note);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
  await screen.findByText(/Use at most 4,?000 characters/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(note);
  expect(getQueueItems()).toEqual([]);
});
