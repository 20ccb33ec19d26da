import BottomSheet from '@gorhom/bottom-sheet';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {Button, durations, SelectField, SelectSheet, Sheet, Text} from '..';
import {renderComponent} from '../testing/renderComponent';

function SheetExample() {
  const [name, setName] = useState(null);
  return (
    <>
      <Button label="Open" onPress={() => setName('Alex')} />
      <Sheet isOpen={name !== null} title="Details" onClose={() => setName(null)}>
        <Text>{name}</Text>
      </Sheet>
    </>
  );
}

function openSheet() {
  renderComponent(<SheetExample />);
  fireEvent.press(screen.getByRole('button', {name: 'Open'}));
}

const pressScrim = () => fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('hides the screen behind it from screen readers', () => {
  openSheet();
  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

test('closes on a press on the scrim', () => {
  openSheet();
  pressScrim();
  expect(screen.queryByRole('heading', {name: 'Details'})).toBeNull();
});

test('closes when it is dragged down', () => {
  openSheet();
  fireEvent(screen.UNSAFE_getByType(BottomSheet.type), 'close');
  expect(screen.queryByRole('heading', {name: 'Details'})).toBeNull();
});

test('keeps its last content until the exit animation ends', () => {
  openSheet();
  pressScrim();
  expect(screen.getByText('Alex', {includeHiddenElements: true})).toBeTruthy();
  act(() => jest.advanceTimersByTime(durations.medium));
  expect(screen.queryByText('Alex', {includeHiddenElements: true})).not.toBeOnTheScreen();
});

test('opens again during the exit animation', () => {
  openSheet();
  pressScrim();
  fireEvent.press(screen.getByRole('button', {name: 'Open'}));
  expect(screen.getByText('Alex')).toBeOnTheScreen();
});

test('consumes the Android back button and closes', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderComponent(<Sheet isOpen title="Details" onClose={onClose} />);

  const isConsumed = addListener.mock.lastCall[1]();

  expect(isConsumed).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stacks the sheet of a SelectField on an open sheet', () => {
  const onChange = jest.fn();
  renderComponent(
    <Sheet isOpen title="Export" onClose={jest.fn()}>
      <SelectField label="Event" options={[{value: 7, label: 'Expo'}]} onChange={onChange} />
    </Sheet>,
  );

  fireEvent.press(screen.getByRole('button', {name: 'Event: Select'}));
  fireEvent.press(screen.getByRole('radio', {name: 'Expo'}));

  expect(onChange).toHaveBeenCalledWith(7);
  expect(screen.getByRole('heading', {name: 'Export'})).toBeOnTheScreen();
});

test('filters a long list of options regardless of case and accents', () => {
  const labels = [...Array.from({length: 59}, (_, index) => `Member ${index}`), 'Jana Köhler'];
  renderComponent(
    <SelectSheet
      isOpen
      options={labels.map(label => ({value: label, label}))}
      onClose={jest.fn()}
    />,
  );

  fireEvent.changeText(screen.getByRole('searchbox'), 'KOHL');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Jana Köhler');
});

function SheetSequenceExample() {
  const [sheetName, setSheetName] = useState('menu');
  return (
    <>
      <Sheet isOpen={sheetName === 'menu'} title="Menu" onClose={jest.fn()}>
        <Button label="Delete" onPress={() => setSheetName('confirmation')} />
      </Sheet>
      <Sheet isOpen={sheetName === 'confirmation'} title="Confirmation" onClose={jest.fn()} />
    </>
  );
}

test('keeps its own panel when the sheet that opened it unmounts', () => {
  renderComponent(<SheetSequenceExample />);
  fireEvent.press(screen.getByRole('button', {name: 'Delete'}));
  const panel = screen.UNSAFE_getAllByType(BottomSheet.type)[1];

  act(() => jest.advanceTimersByTime(durations.medium));

  expect(screen.UNSAFE_getByType(BottomSheet.type) === panel).toBe(true);
});
