import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

const { scrollTo } = ScrollView.prototype;

/** Focuses a 100-point field at y = 500. */
function focusField() {
  scrollTo.mockClear();
  View.prototype.measureLayout.mockImplementation((_, callback) => callback(0, 500, 300, 100));
  render(
    <FormScrollView testID="form">
      <TextField label="Notes" multiline />
    </FormScrollView>,
  );
  // React Native's ScrollView mock does not assign this ref.
  screen.getByTestId('form').props.innerViewRef.current = {};
  fireEvent(screen.getByLabelText('Notes'), 'focus');
}

function resizeViewport(height) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

test.each([
  [300, [[{ y: 340 }]]],
  [80, [[{ y: 500 }]]],
  [700, []],
])('a viewport of %i points scrolls by %j', (height, expectedCalls) => {
  focusField();
  resizeViewport(height);
  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});

test('a field that is already scrolled into view stays still', () => {
  focusField();
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 400 } } });
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});

test('a field that lost the focus is ignored', () => {
  focusField();
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  resizeViewport(300);
  expect(scrollTo).not.toHaveBeenCalled();
});
