import { act, render, screen } from '@testing-library/react-native';
import { ScrollLockContext } from '../ScrollLockContext';
import { Text } from '../Text';
import { ChartSurface } from './ChartSurface';

function renderSurface() {
  const setScrollLocked = jest.fn();
  render(
    <ScrollLockContext value={setScrollLocked}>
      <ChartSurface height={100} label="Chart">
        {(_, touchX) => <Text>{`touch ${touchX}`}</Text>}
      </ChartSurface>
    </ScrollLockContext>,
  );
  const emitEvent = (handler, nativeEvent = {}) =>
    act(() => screen.getByLabelText('Chart').props[handler]({ nativeEvent }));
  emitEvent('onLayout', { layout: { width: 300 } });
  emitEvent('onResponderGrant', { pageX: 70, pageY: 400, locationX: 50 });
  return { setScrollLocked, emitEvent };
}

test('a tap selects its position', () => {
  renderSurface().emitEvent('onResponderRelease');
  expect(screen.getByText('touch 50')).toBeOnTheScreen();
});

test('a horizontal drag locks page scrolling until its release', () => {
  const { setScrollLocked, emitEvent } = renderSurface();
  emitEvent('onResponderMove', { pageX: 100, pageY: 403 });
  expect(screen.getByText('touch 80')).toBeOnTheScreen();
  emitEvent('onResponderRelease');
  expect(setScrollLocked.mock.calls).toEqual([[true], [false]]);
});

test('a vertical drag leaves page scrolling enabled and selects nothing', () => {
  const { setScrollLocked, emitEvent } = renderSurface();
  emitEvent('onResponderMove', { pageX: 82, pageY: 440 });
  emitEvent('onResponderTerminate');
  expect(setScrollLocked).not.toHaveBeenCalled();
  expect(screen.getByText('touch null')).toBeOnTheScreen();
});
