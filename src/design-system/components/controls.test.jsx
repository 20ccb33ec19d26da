import {fireEvent, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {AccessibilityInfo} from 'react-native';
import {
  Avatar,
  Banner,
  Button,
  DateField,
  FormTextField,
  PermissionDeniedState,
  ProgressBar,
  StarRating,
  SwitchRow,
  TextField,
  useToast,
} from '..';
import {renderComponent} from '../testing/renderComponent';

test('a loading button is disabled', () => {
  renderComponent(<Button label="Save" isLoading />);
  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a password field reveals its text on request', () => {
  renderComponent(<TextField label="Password" type="password" />);
  fireEvent.press(screen.getByRole('button', {name: 'Show password'}));
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
  ['an error code', 'PASSWORD_TOO_SHORT', 'Use at least 8 characters.'],
  ['a translation key', 'common:noResults', 'No results'],
  ['translated text', 'Unknown: {{nickname}}.', 'Unknown: {{nickname}}.'],
])('a form field shows the message for %s', (_kind, message, expectedText) => {
  const errors = {name: {type: 'custom', message}};
  function Form() {
    const {control} = useForm({errors});
    return <FormTextField control={control} name="name" label="Name" />;
  }
  renderComponent(<Form />);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test('a date field reports the picked day', () => {
  const onChange = jest.fn();
  renderComponent(<DateField label="Start" value="2027-04-19" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', {name: 'Start: 19 Apr 2027'}));
  fireEvent(screen.getByTestId('date-picker'), 'confirm', '2027-04-20');
  expect(onChange).toHaveBeenCalledWith('2027-04-20');
});

test('a star rating reports the pressed star', () => {
  const onChange = jest.fn();
  renderComponent(<StarRating label="Budget" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', {name: 'Budget: 4 stars'}));
  expect(onChange).toHaveBeenCalledWith(4);
});

test('a switch row toggles on a press', () => {
  const onChange = jest.fn();
  renderComponent(<SwitchRow label="Required" value={false} onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', {name: 'Required'}));
  expect(onChange).toHaveBeenCalledWith(true);
});

test('a progress bar stays full above 100%', () => {
  renderComponent(<ProgressBar label="Target" fraction={1.4} />);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 100});
});

test.each([
  ['Pieter van den Berg', 'PB'],
  [' özlem ', 'Ö'],
  ['Kim Weber, Sales South', 'KW'],
])('the avatar of "%s" shows %s', (name, initials) => {
  renderComponent(<Avatar name={name} />);
  expect(screen.getByText(initials, {includeHiddenElements: true})).toBeTruthy();
});

test('the denied-permission state links to the system settings', () => {
  const {platform} = renderComponent(<PermissionDeniedState permission="camera" />);
  fireEvent.press(screen.getByRole('button', {name: 'Open settings'}));
  expect(platform.permissions.openSettings).toHaveBeenCalled();
});

test('a success toast appears with its haptic', async () => {
  function SaveButton() {
    const toast = useToast();
    return <Button label="Save" onPress={() => toast.showSuccess('Lead saved')} />;
  }
  const {platform} = renderComponent(<SaveButton />);
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));
  expect(await screen.findByText('Lead saved')).toBeOnTheScreen();
  expect(platform.haptics.playHaptic).toHaveBeenCalledWith('success');
});

test.each([
  ['a field error', <TextField label="Name" error="Name is missing" />, 'Name is missing'],
  ['an error banner', <Banner tone="danger" message="Not saved" />, 'Not saved'],
])('VoiceOver announces %s', (_, element, expectedMessage) => {
  renderComponent(element);
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    expectedMessage,
    {queue: true},
  );
});
