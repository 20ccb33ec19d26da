import {fireEvent, screen} from '@testing-library/react-native';
import {Button, Sheet, StarRating} from '.';
import {renderComponent} from './testing/renderComponent';

function tapControl(name, timeStamp, {role = 'button', pageX = 100} = {}) {
  fireEvent.press(screen.getByRole(role, {name}), {timeStamp, nativeEvent: {pageX, pageY: 700}});
}

function renderControls() {
  const handlers = {onSave: jest.fn(), onDelete: jest.fn(), onRate: jest.fn()};
  renderComponent(
    <>
      <Button label="Save" onPress={handlers.onSave} />
      <Button label="Delete" onPress={handlers.onDelete} />
      <StarRating label="Budget" value={null} onChange={handlers.onRate} />
    </>,
  );
  return handlers;
}

beforeEach(() => jest.useFakeTimers());

test('presses a button once on a double tap', () => {
  const {onSave} = renderControls();
  tapControl('Save', 0);
  tapControl('Save', 200, {pageX: 110});
  expect(onSave).toHaveBeenCalledTimes(1);
});

test('presses a button again after the timeout', () => {
  const {onSave} = renderControls();
  tapControl('Save', 0);
  tapControl('Save', 500);
  expect(onSave).toHaveBeenCalledTimes(2);
});

test('ignores the second tap on another control at the same position', () => {
  const {onDelete} = renderControls();
  tapControl('Save', 0);
  tapControl('Delete', 200);
  expect(onDelete).not.toHaveBeenCalled();
});

test('accepts an immediate tap at another position', () => {
  const {onDelete} = renderControls();
  tapControl('Save', 0);
  tapControl('Delete', 50, {pageX: 150});
  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('accepts every tap on repeatable controls', () => {
  const {onRate} = renderControls();
  tapControl('Budget: 3 stars', 0, {role: 'radio'});
  tapControl('Budget: 4 stars', 100, {role: 'radio', pageX: 110});
  expect(onRate.mock.calls).toEqual([[3], [4]]);
});

test('ignores a second tap that lands on a repeatable control', () => {
  const {onRate} = renderControls();
  tapControl('Save', 0);
  tapControl('Budget: 3 stars', 200, {role: 'radio'});
  expect(onRate).not.toHaveBeenCalled();
});

test('keeps a sheet open when the second tap lands on its scrim', () => {
  const onClose = jest.fn();
  renderComponent(
    <Sheet isOpen title="Details" onClose={onClose}>
      <Button label="Save" />
    </Sheet>,
  );
  tapControl('Save', 0);
  tapControl('Dismiss', 200);
  expect(onClose).not.toHaveBeenCalled();
});
