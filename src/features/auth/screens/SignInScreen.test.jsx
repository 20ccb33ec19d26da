import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../app/testing/mockHttp';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {renderSignedOut, SERVER_ORIGIN, TOKENS} from '../testing/renderSignedOut';
import SignInScreen from './SignInScreen';

const CREDENTIALS = {'Work email': 'sofia@acme.example', Password: 'stand password'};
const NEW_ACCOUNT = {'Your name': 'Sofia Marin', ...CREDENTIALS};

const renderMode = mode => renderSignedOut(SignInScreen, {params: {mode}});

test('starts the session with the tokens of a login', async () => {
  const {http, signIn} = await renderMode('signIn');
  http.respondTo('POST', '/auth/login', {data: TOKENS});
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');
  expect(signIn).toHaveBeenCalledWith(TOKENS, SERVER_ORIGIN);
});

test('trims the email but not the password', async () => {
  const {http} = await renderMode('signIn');
  await fillFields({'Work email': ' sofia@acme.example ', Password: ' stand password '});
  await pressControl('Sign in');
  expect(http.requests[0].body).toEqual({
    email: 'sofia@acme.example',
    password: ' stand password ',
  });
});

test('explains wrong credentials', async () => {
  const {http} = await renderMode('signIn');
  http.respondTo('POST', '/auth/login', buildErrorResponse(401, 'INVALID_CREDENTIALS'));
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/Email or password is wrong/);
});

test('keeps the input when the server is unreachable', async () => {
  await renderMode('signIn');
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('stand password');
});

test('signs in on a retry after a failed request', async () => {
  const {http, signIn} = await renderMode('signIn');
  await fillFields(CREDENTIALS);
  await pressControl('Sign in');
  http.respondTo('POST', '/auth/login', {data: TOKENS});
  await pressControl('Sign in');
  expect(signIn).toHaveBeenCalledTimes(1);
});

test('sends one request when the return key is pressed twice', async () => {
  const {http} = await renderMode('signIn');
  await fillFields(CREDENTIALS);
  await act(async () => {
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  });
  expect(http.requests).toHaveLength(1);
});

test.each([
  ['Company name', '   ', /Fill in this field/],
  ['Your name', 'x'.repeat(121), /too long/],
  ['Work email', 'sofia@acme', /Enter an email address/],
  ['Password', 'short', /at least 8 characters/],
  ['Password', 'ü'.repeat(40), /shorter password/],
])(
  'refuses an invalid value in "%s" without a request (%#)',
  async (label, text, expectedError) => {
    const {http} = await renderMode('newTeam');
    await fillFields({'Company name': 'Acme', ...NEW_ACCOUNT, [label]: text});
    await pressControl('Create team');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(http.requests).toEqual([]);
  },
);

test('joins with the normalized invite code and without a company typed earlier', async () => {
  const {http} = await renderMode('newTeam');
  await fillFields({'Company name': 'Acme', ...NEW_ACCOUNT});
  await pressControl('Join team', 'tab');
  await fillFields({'Invite code': 'k7m-4qx'});
  await pressControl('Join team');
  expect(http.requests[0].body).toEqual({
    inviteCode: 'K7M4QX',
    expiredTokens: [],
    displayName: 'Sofia Marin',
    email: 'sofia@acme.example',
    password: 'stand password',
    language: 'en',
  });
});

test.each([
  ['INVITE_CODE_INVALID', 'Invite code', /invite code isn’t valid/],
  ['EMAIL_TAKEN', 'Work email', /already has an account/],
])('shows %s at the field "%s"', async (code, label, expectedError) => {
  const {http} = await renderMode('joinTeam');
  http.respondTo('POST', '/auth/register', buildErrorResponse(400, code));
  await fillFields({'Invite code': 'K7M4QX', ...NEW_ACCOUNT});
  await pressControl('Join team');
  expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(expectedError);
});

test('clears the errors when the mode changes', async () => {
  await renderMode('newTeam');
  await pressControl('Create team');
  await pressControl('Sign in', 'tab');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('passes the typed email to the password reset', async () => {
  const {getCurrentRoute} = await renderMode('signIn');
  await fillFields(CREDENTIALS);
  await pressControl('Forgot your password?');
  expect(getCurrentRoute()).toMatchObject({
    name: ROUTES.PASSWORD_RESET,
    params: {email: 'sofia@acme.example'},
  });
});
