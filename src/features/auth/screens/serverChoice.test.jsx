import {act, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderSignedOut, TOKENS} from '../testing/renderSignedOut';
import SignInScreen from './SignInScreen';

const OTHER_ORIGIN = 'https://leads.acme.example';
const CREDENTIALS = {'Work email': 'sofia@acme.example', Password: 'stand password'};
const SERVER_RESPONSE = {data: {product: 'fairjot', formatVersion: 2}};

async function renderSignIn(preferences = {}) {
  const platform = createFakePlatform({apiUrl: 'https://fairjot.example/api/v1'});
  for (const [name, value] of Object.entries(preferences)) {
    await platform.openStorage('device-v1').setMany({[name]: JSON.stringify(value)});
  }
  const result = await renderSignedOut(SignInScreen, {platform});
  result.http.respondTo('GET', `${OTHER_ORIGIN}/api/v1/server`, SERVER_RESPONSE);
  result.http.respondTo('POST', '/auth/login', {data: TOKENS});
  return result;
}

async function enterAddress(address) {
  await pressControl('Change server');
  await fillFields({'Server address': address});
  await pressControl('Use this server');
}

test('shows the built-in host before anything is typed', async () => {
  await renderSignIn();

  expect(screen.getByText('fairjot.example')).toBeOnTheScreen();
});

test('signs in at the chosen server', async () => {
  const {http, signIn} = await renderSignIn();

  await enterAddress('Leads.Acme.example/');
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');

  expect(http.requests.at(-1).baseUrl).toBe(`${OTHER_ORIGIN}/api/v1`);
  expect(signIn).toHaveBeenCalledWith(TOKENS, OTHER_ORIGIN);
});

test('resets the password at the chosen server', async () => {
  const {getCurrentRoute} = await renderSignIn();

  await enterAddress('leads.acme.example');
  await pressControl('Forgot your password?');

  expect(getCurrentRoute().params.serverOrigin).toBe(OTHER_ORIGIN);
});

test('clears the password, but not the email, when the server changes', async () => {
  await renderSignIn();
  await fillFields(CREDENTIALS);

  await enterAddress('leads.acme.example');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Work email')).toHaveDisplayValue('sofia@acme.example');
});

test.each([
  ['sofia@acme.example', /Enter an address such as/],
  ['http://leads.acme.example', /only over HTTPS/],
  ['leeds.acme.example', /doesn’t answer/],
])('explains why %j cannot be used', async (address, expectedMessage) => {
  await renderSignIn();

  await enterAddress(address);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the server when its check answers after the sheet has closed', async () => {
  const {http} = await renderSignIn();
  let sendResponse;
  http.respondTo('GET', OTHER_ORIGIN, () => new Promise(resolve => (sendResponse = resolve)));
  await enterAddress('leads.acme.example');
  await pressControl('Dismiss');

  await act(async () => sendResponse(SERVER_RESPONSE));

  expect(screen.getByText('fairjot.example')).toBeOnTheScreen();
});

test('offers a server that was used before', async () => {
  const currentOrigin = 'https://fairjot.example';
  await renderSignIn({servers: {currentOrigin, usedOrigins: [currentOrigin, OTHER_ORIGIN]}});

  await pressControl('Change server');
  await pressControl(/leads\.acme\.example/);

  expect(screen.getByText('leads.acme.example')).toBeOnTheScreen();
});

test("does not show the last team's name for another server", async () => {
  await renderSignIn({branding: {teamName: 'Nordlicht'}});

  await enterAddress('leads.acme.example');

  expect(screen.queryByText('Nordlicht')).not.toBeOnTheScreen();
});
