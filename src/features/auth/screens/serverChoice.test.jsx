import {DEFAULT_PRIMARY_COLOR} from '@fairjot/domain';
import {act, render, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import App from '../../../app/App';
import {mockHttp} from '../../../app/testing/mockHttp';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {createTheme} from '../../../design-system';
import {InvitationSheet} from '../../invitation';
import {renderSignedOut, TOKENS} from '../testing/renderSignedOut';
import SignInScreen from './SignInScreen';

const BUILT_IN_API_URL = 'https://fairjot.example/api/v1';
const OTHER_ORIGIN = 'https://leads.acme.example';
const CREDENTIALS = {'Work email': 'sofia@acme.example', Password: 'stand password'};
const SERVER_RESPONSE = {data: {product: 'fairjot', formatVersion: 2}};

async function renderSignIn(preferences = {}) {
  const platform = createFakePlatform({apiUrl: BUILT_IN_API_URL});
  for (const [name, value] of Object.entries(preferences)) {
    await platform.openStorage('device-v1').setMany({[name]: JSON.stringify(value)});
  }
  const http = mockHttp();
  http.respondTo('GET', `${OTHER_ORIGIN}/api/v1/server`, SERVER_RESPONSE);
  render(<App platform={platform} />);
  await screen.findByRole('button', {name: 'Sign in'});
  await pressControl('Sign in');
  return {http};
}

async function enterAddress(address) {
  await pressControl(/Change server/);
  await fillFields({'Server address': address});
  await pressControl('Use this server');
}

test('shows the built-in host before anything is typed', async () => {
  await renderSignIn();

  expect(screen.getByText('Server: fairjot.example')).toBeOnTheScreen();
});

test('signs in at the chosen server', async () => {
  const platform = createFakePlatform({apiUrl: BUILT_IN_API_URL});
  const {http, signIn} = await renderSignedOut(SignInScreen, {platform});
  http.respondTo('GET', `${OTHER_ORIGIN}/api/v1/server`, SERVER_RESPONSE);
  http.respondTo('POST', '/auth/login', {data: TOKENS});

  await enterAddress('Leads.Acme.example/');
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');

  expect(http.requests.at(-1).baseUrl).toBe(`${OTHER_ORIGIN}/api/v1`);
  expect(signIn).toHaveBeenCalledWith(TOKENS, OTHER_ORIGIN);
});

test('returns to the server of a sign-in that answers after an invitation is confirmed', async () => {
  const Screen = props => (
    <>
      <SignInScreen {...props} />
      <InvitationSheet />
    </>
  );
  const platform = createFakePlatform({apiUrl: BUILT_IN_API_URL});
  const {http} = await renderSignedOut(Screen, {platform});
  let sendResponse;
  http.respondTo('GET', `${OTHER_ORIGIN}/api/v1/server`, SERVER_RESPONSE);
  http.respondTo('POST', '/auth/login', () => new Promise(resolve => (sendResponse = resolve)));
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');
  await act(async () => platform.controls.openLink(`fairjot://join?server=${OTHER_ORIGIN}#K7M4QX`));
  await pressControl('Continue');

  await act(async () => sendResponse({data: TOKENS}));

  expect(screen.getByText('Server: fairjot.example')).toBeOnTheScreen();
});

test('resets the password at the chosen server', async () => {
  const {http} = await renderSignIn();
  await enterAddress('leads.acme.example');
  await fillFields(CREDENTIALS);

  await pressControl('Forgot your password?');
  await pressControl('Send code');

  expect(http.requests.at(-1)).toMatchObject({
    baseUrl: `${OTHER_ORIGIN}/api/v1`,
    url: '/auth/password-reset',
  });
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

  expect(screen.getByText('Server: fairjot.example')).toBeOnTheScreen();
});

test('offers a server that was used before', async () => {
  const currentOrigin = 'https://fairjot.example';
  await renderSignIn({servers: {currentOrigin, usedOrigins: [currentOrigin, OTHER_ORIGIN]}});

  await pressControl(/Change server/);
  await pressControl(/leads\.acme\.example/);

  expect(screen.getByText('leads.acme.example')).toBeOnTheScreen();
});

test.each([
  ['https://fairjot.example', false],
  [OTHER_ORIGIN, true],
])('the password reset names the server %s: %s', async (currentOrigin, isNamed) => {
  await renderSignIn({servers: {currentOrigin, usedOrigins: [currentOrigin]}});

  await pressControl('Forgot your password?');

  expect(screen.queryByText('Server') !== null).toBe(isNamed);
});

describe('after another server is chosen', () => {
  beforeEach(async () => {
    await renderSignIn({branding: {teamName: 'Nordlicht', primaryColor: '#C8102E'}});
    await enterAddress('leads.acme.example');
  });

  test("no screen shows the last team's name", () => {
    expect(screen.queryByText('Nordlicht', {includeHiddenElements: true})).toBeNull();
  });

  test("the last team's color is gone", () => {
    const {primary} = createTheme(DEFAULT_PRIMARY_COLOR, 'light').colors;

    expect(screen.getByRole('button', {name: 'Sign in'})).toHaveStyle({backgroundColor: primary});
  });

  test("choosing its server again brings the last team's name back", async () => {
    await pressControl(/Change server/);
    await pressControl(/Default server/);

    expect(screen.getByText('Nordlicht')).toBeOnTheScreen();
  });
});
