import {screen} from '@testing-library/react-native';
import {buildSnapshot, CURRENT_MEMBER} from '../../../app/testing/factories';
import {buildErrorResponse} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {selectCurrentMember} from '../../../sync';
import AccountEmailScreen from './AccountEmailScreen';

async function renderUnconfirmed() {
  const snapshot = buildSnapshot({members: [{...CURRENT_MEMBER, isEmailConfirmed: false}]});
  const result = await renderScreen(AccountEmailScreen, {snapshot});
  result.http.respondTo('POST', '/account/email', {status: 204});
  return result;
}

test('confirms the current address without the password', async () => {
  const {http, getState} = await renderUnconfirmed();
  http.respondTo('POST', '/account/email/confirm', {data: buildSnapshot()});
  await pressControl('Send code');
  await fillFields({Code: '482190'});
  await pressControl('Confirm address');
  expect(selectCurrentMember(getState()).isEmailConfirmed).toBe(true);
});

test('sends the code to a corrected address', async () => {
  const {http} = await renderUnconfirmed();
  await fillFields({'Work email': 'lena.fischer@acme.example'});
  await fillFields({'Your password': 'stand password'});
  await pressControl('Send code');
  expect(http.requests.at(-1).body).toEqual({
    email: 'lena.fischer@acme.example',
    password: 'stand password',
    language: 'en',
  });
});

test('needs the password for a corrected address', async () => {
  await renderUnconfirmed();
  await fillFields({'Work email': 'lena.fischer@acme.example'});
  await pressControl('Send code');
  expect(screen.getByLabelText('Your password').props.accessibilityHint).toMatch(/Fill in/);
});

test('explains a wrong code at its field', async () => {
  const {http} = await renderUnconfirmed();
  const response = buildErrorResponse(400, 'CONFIRMATION_CODE_INVALID', 'code');
  http.respondTo('POST', '/account/email/confirm', response);
  await pressControl('Send code');
  await fillFields({Code: '000000'});
  await pressControl('Confirm address');
  expect(screen.getByLabelText('Code').props.accessibilityHint).toMatch(/wrong or has expired/);
});

test('offers no code for a confirmed address', async () => {
  await renderScreen(AccountEmailScreen);
  expect(screen.queryByRole('button', {name: 'Send code'})).not.toBeOnTheScreen();
});
