import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {i18n} from '../../../i18n';
import {renderSignedOut, SERVER_ORIGIN} from '../testing/renderSignedOut';
import RemovedMemberScreen from './RemovedMemberScreen';

function renderRemoved(auth) {
  return renderSignedOut(RemovedMemberScreen, {auth: {status: 'removed', unsentCount: 0, ...auth}});
}

test.each(['en', 'de'])("joins with the app's own %s invitation, pasted whole", async lng => {
  const rejoinTeam = jest.fn();
  await renderRemoved({rejoinTeam});
  const link = `${SERVER_ORIGIN}/join#K7M4QX`;
  const invitation = i18n.t('team:invite.shareText', {lng, team: 'BRANDT', link});
  await fillFields({'Invite code': invitation});
  await pressControl('Join team');
  expect(rejoinTeam).toHaveBeenCalledWith('K7M4QX');
});

test('explains an outdated invite code', async () => {
  const error = {code: 'INVITE_CODE_INVALID', field: 'inviteCode'};
  await renderRemoved({rejoinTeam: jest.fn().mockRejectedValue(error)});
  await fillFields({'Invite code': 'K7M4QX'});
  await pressControl('Join team');
  expect(screen.getByRole('alert')).toHaveTextContent(/invite code isn’t valid/);
});

test('counts the unsent changes', async () => {
  await renderRemoved({unsentCount: 1});
  expect(screen.getByRole('alert')).toHaveTextContent(/^1 change hasn’t reached the team/);
});

test('deletes the account', async () => {
  const deleteAccount = jest.fn();
  await renderRemoved({deleteAccount});
  await pressControl('Delete account');
  await fillFields({'Your password': 'stand password'});
  await pressControl('Delete my account');
  expect(deleteAccount).toHaveBeenCalledWith({password: 'stand password', scope: 'account'});
});
