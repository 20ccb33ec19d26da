import {screen} from '@testing-library/react-native';
import {buildErrorResponse} from '../../../app/testing/mockHttp';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderSignedOut, SERVER_ORIGIN, TOKENS} from '../testing/renderSignedOut';
import PasswordResetScreen from './PasswordResetScreen';

const email = 'sofia@acme.example';

async function requestCode(response = {status: 204}) {
  const result = await renderSignedOut(PasswordResetScreen, {params: {email}});
  result.http.respondTo('POST', '/auth/password-reset', response);
  await pressControl('Send code');
  return result;
}

test('stays on the first step when the request is refused', async () => {
  await requestCode(buildErrorResponse(429, 'RATE_LIMITED'));
  expect(screen.getByRole('alert')).toHaveTextContent(/Too many attempts/);
  expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen();
});

test('signs in with a pasted code that contains spaces', async () => {
  const {http, signIn} = await requestCode();
  http.respondTo('POST', '/auth/password-reset/confirm', {data: TOKENS});
  await fillFields({Code: ' 482 190 ', 'New password': 'new password'});
  await pressControl('Save and sign in');
  expect(http.requests.at(-1).body).toEqual({email, code: '482190', password: 'new password'});
  expect(signIn).toHaveBeenCalledWith(TOKENS, SERVER_ORIGIN);
});

test('explains a wrong code', async () => {
  const {http} = await requestCode();
  http.respondTo(
    'POST',
    '/auth/password-reset/confirm',
    buildErrorResponse(400, 'RESET_CODE_INVALID'),
  );
  await fillFields({Code: '000000', 'New password': 'new password'});
  await pressControl('Save and sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('requests a new code for the same address', async () => {
  const {http} = await requestCode();
  await pressControl('Send a new code');
  expect(http.requests.map(({body}) => body.email)).toEqual([email, email]);
});

test.each([
  [45, '1 minute'],
  [900, '15 minutes'],
  [86_399, '24 hours'],
])('names a wait of %i seconds as %s', async (retryAfterSeconds, expectedWait) => {
  const headers = {'retry-after': String(retryAfterSeconds)};
  await requestCode({...buildErrorResponse(429, 'RATE_LIMITED'), headers});
  expect(screen.getByRole('alert')).toHaveTextContent(
    `Too many attempts. Try again in ${expectedWait}.`,
  );
});

test('says that the password may be changed when the response is lost', async () => {
  const {http} = await requestCode();
  http.respondTo('POST', '/auth/password-reset/confirm', {status: 502, data: 'Bad Gateway'});
  await fillFields({Code: '482190', 'New password': 'new password'});
  await pressControl('Save and sign in');
  expect(screen.getByRole('alert')).toHaveTextContent(/may already be changed/);
});
