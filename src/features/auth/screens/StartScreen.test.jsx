import {screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {renderSignedOut} from '../testing/renderSignedOut';
import StartScreen from './StartScreen';
import TeamLoadingScreen from './TeamLoadingScreen';

test('opens the sign-in screen in the chosen mode', async () => {
  const {getCurrentRoute} = await renderSignedOut(StartScreen);
  await pressControl('Join team');
  expect(getCurrentRoute()).toMatchObject({name: ROUTES.SIGN_IN, params: {mode: 'joinTeam'}});
});

test("shows the last team's cached logo", async () => {
  const platform = createFakePlatform();
  const branding = {teamName: 'Acme', logoPath: 'branding/logo.png', startImagePath: null};
  await platform.files.importFile(platform.controls.createTemporaryFile([1]), branding.logoPath);
  await platform.openStorage('device-v1').setMany({branding: JSON.stringify(branding)});
  await renderSignedOut(StartScreen, {platform});
  expect(await screen.findByLabelText('Logo of Acme')).toBeOnTheScreen();
});

test.each([
  ['SESSION_EXPIRED', /session has ended/],
  ['MEMBER_REMOVED', /no longer in this team/],
  ['ACCOUNT_DELETED', /account has been deleted/],
])('explains the end reason %s', async (endReason, expectedText) => {
  await renderSignedOut(StartScreen, {auth: {endReason}});
  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

test("counts a removed member's unsent changes", async () => {
  await renderSignedOut(StartScreen, {auth: {endReason: 'MEMBER_REMOVED', unsentCount: 3}});
  expect(screen.getByText(/^3 changes haven’t reached the team/)).toBeOnTheScreen();
});

test('shows no notice after signing out', async () => {
  await renderSignedOut(StartScreen, {auth: {endReason: 'SIGNED_OUT'}});
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('retries a session that failed to open', async () => {
  const restoreSession = jest.fn();
  await renderSignedOut(StartScreen, {auth: {status: 'failed', restoreSession}});
  await pressControl('Try again');
  expect(restoreSession).toHaveBeenCalledTimes(1);
});

test('names the request error that kept a session from opening', async () => {
  const auth = {status: 'failed', requestError: {code: 'SERVER_OUTDATED'}};
  await renderSignedOut(StartScreen, {auth});
  expect(screen.getByRole('alert')).toHaveTextContent(/server is too old for this app/);
});

test('says that loading the team needs a connection', async () => {
  await renderScreen(TeamLoadingScreen, {isOnline: false});
  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection once/);
});
