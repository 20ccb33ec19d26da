import {screen} from '@testing-library/react-native';
import {buildSnapshot, CURRENT_MEMBER} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import NotificationsScreen from './NotificationsScreen';

const buildMemberSnapshot = changes => buildSnapshot({members: [{...CURRENT_MEMBER, ...changes}]});

function renderWithResponse(createResponse) {
  const http = mockHttp();
  http.respondTo('PATCH', '/account/notifications', createResponse);
  return renderScreen(NotificationsScreen, {http});
}

test.each(['Assigned follow-ups', 'Due today'])('turns only "%s" off', async name => {
  await renderWithResponse(({body}) => ({data: buildMemberSnapshot(body)}));

  await pressControl(name, 'switch');

  expect(screen.getByRole('switch', {checked: false})).toHaveAccessibleName(name);
});

test('turns the switch back and says why when the save fails', async () => {
  await renderWithResponse(() => buildErrorResponse(500, 'INTERNAL_ERROR'));

  await pressControl('Due today', 'switch');

  expect(screen.getByRole('switch', {name: 'Due today'})).toBeChecked();
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

test('leads a member to the confirmation of their address', async () => {
  const snapshot = buildMemberSnapshot({isEmailConfirmed: false});
  const {getCurrentRoute} = await renderScreen(NotificationsScreen, {snapshot});

  await pressControl(/Confirm your email address/);

  expect(getCurrentRoute().name).toBe(ROUTES.ACCOUNT_EMAIL);
});
