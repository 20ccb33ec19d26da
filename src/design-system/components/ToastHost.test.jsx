import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {DeviceEventEmitter} from 'react-native';
import {Button, Sheet, useToast} from '..';
import {renderComponent} from '../testing/renderComponent';

function ToastExample() {
  const {showError} = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const saveButton = <Button label="Save" onPress={() => showError('Not saved')} />;
  return (
    <>
      {saveButton}
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {saveButton}
      </Sheet>
    </>
  );
}

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));
const getToastContainer = () => screen.getByTestId('toastAnimatedContainer');
const emitKeyboardEvent = eventName =>
  act(() => DeviceEventEmitter.emit(eventName, {endCoordinates: {height: 300}}));

beforeEach(() => {
  jest.useFakeTimers();
  renderComponent(<ToastExample />);
  emitKeyboardEvent('keyboardDidHide');
});

test('appears at the bottom of a screen', () => {
  pressButton('Save');
  expect(getToastContainer()).toHaveStyle({bottom: 0});
});

test('appears at the top while a sheet is open', () => {
  pressButton('Open');
  pressButton('Save');
  expect(getToastContainer()).toHaveStyle({top: 0});
});

test('appears at the top while the keyboard is visible', () => {
  emitKeyboardEvent('keyboardDidShow');
  pressButton('Save');
  expect(getToastContainer()).toHaveStyle({top: 0});
});

test('disappears when a sheet opens', () => {
  pressButton('Save');
  pressButton('Open');
  expect(screen.queryByText('Not saved', {includeHiddenElements: true})).not.toBeOnTheScreen();
});
