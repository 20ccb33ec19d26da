import {screen, waitFor} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {buildErrorResponse} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import ChangePasswordScreen from './ChangePasswordScreen';
import ProfileScreen from './ProfileScreen';
import TeamNameScreen from './TeamNameScreen';

test.each([
  ['Your name', ProfileScreen, '/account', {displayName: 'Nord Süd', position: '', phone: ''}],
  ['Team name', TeamNameScreen, '/team', {name: 'Nord Süd'}],
])('saves the trimmed value of "%s" and goes back', async (label, Component, url, body) => {
  const {http, getCurrentRoute} = await renderScreen(Component);
  http.respondTo('PATCH', url, {data: buildSnapshot()});
  await fillFields({[label]: ' Nord Süd '});
  await pressControl('Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  expect(http.requests).toContainEqual(expect.objectContaining({url, body}));
});

test('saves the position and the normalized phone number', async () => {
  const {http} = await renderScreen(ProfileScreen);
  http.respondTo('PATCH', '/account', {data: buildSnapshot()});
  await fillFields({Position: 'Sales', Phone: '+49 (0)30 1234567'});
  await pressControl('Save');
  expect(http.requests.at(-1).body).toMatchObject({position: 'Sales', phone: '+49 30 1234567'});
});

test('does not save a phone that is no number', async () => {
  const {http} = await renderScreen(ProfileScreen);
  await fillFields({Phone: 'ask me'});
  await pressControl('Save');
  expect(http.requests).toEqual([]);
});

test('shows a wrong current password at its field', async () => {
  const {http} = await renderScreen(ChangePasswordScreen);
  http.respondTo('POST', '/account/password', buildErrorResponse(403, 'WRONG_PASSWORD'));
  await fillFields({'Current password': 'wrong password', 'New password': 'new password'});
  await pressControl('Save');
  expect(screen.getByLabelText('Current password').props.accessibilityHint).toMatch(
    /password is wrong/,
  );
});

test('says that the password may be changed when the response is lost', async () => {
  await renderScreen(ChangePasswordScreen);
  await fillFields({'Current password': 'old password', 'New password': 'new password'});
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/may already be changed/);
});
