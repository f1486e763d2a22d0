import { StackActions } from '@react-navigation/native';
import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { renderScreen } from '../../test/testApp';
import { navigationRef } from '../navigation/routes';
import { Sheet } from './Sheet';

async function renderSheet() {
  const callbacks = { onClose: jest.fn(), onHidden: jest.fn() };
  const SheetScreen = ({ route }) =>
    route.params?.isCovering ? null : <Sheet visible title="Start" {...callbacks} />;
  await renderScreen(SheetScreen, { user: null });
  await screen.findByText('Start');
  return callbacks;
}

test("Android's back button closes the sheet", async () => {
  const { onClose } = await renderSheet();
  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet hides under a newer screen and returns with its own', async () => {
  const { onClose, onHidden } = await renderSheet();
  navigationRef.dispatch(StackActions.push('Test', { isCovering: true }));
  await waitFor(() => expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false));

  navigationRef.goBack();
  await screen.findByText('Start');
  expect(onClose).not.toHaveBeenCalled();
  expect(onHidden).not.toHaveBeenCalled();
});
