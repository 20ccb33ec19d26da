import {act, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildSnapshot, COLLEAGUE, CURRENT_MEMBER} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {i18n} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import SettingsScreen from './SettingsScreen';

const memberSnapshot = buildSnapshot({role: 'member'});

async function renderWithUnsentChange(options) {
  const lead = buildLead();
  const {session} = await renderScreen(SettingsScreen, {...options, leads: [lead]});
  await act(() => session.saveChanges([{op: 'lead.delete', leadId: lead.id, payload: {}}]));
}

afterEach(() => act(() => i18n.changeLanguage('en')));

test('hides Team admin from a member', async () => {
  await renderScreen(SettingsScreen, {snapshot: memberSnapshot});
  expect(screen.queryByText('Team admin')).not.toBeOnTheScreen();
});

test('changes the language at once', async () => {
  await renderScreen(SettingsScreen);
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  expect(await screen.findByRole('heading', {name: 'Einstellungen'})).toBeOnTheScreen();
});

test('shows the chosen appearance', async () => {
  await renderScreen(SettingsScreen);
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('button', {name: 'Appearance'})).toHaveTextContent(/Dark/);
});

test('warns about unsent changes before signing out', async () => {
  await renderWithUnsentChange();
  await pressControl('Sign out');
  expect(screen.getByRole('alert')).toHaveTextContent(/^1 change hasn’t reached your team/);
});

test('says that signing out deletes a draft', async () => {
  const lead = buildLead();
  const {session} = await renderScreen(SettingsScreen, {leads: [lead]});
  await session.drafts.saveDraft({form: 'note', targetId: lead.id, values: {text: 'Call'}});
  await pressControl('Sign out');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^1 entry that you haven’t saved will be lost/,
  );
});

test('does not ask to finish a lost voice memo before signing out', async () => {
  const lead = buildLead();
  const {session} = await renderScreen(SettingsScreen, {leads: [lead]});
  const values = {attachmentId: createUuid()};
  await session.drafts.saveDraft({form: 'voiceMemo', targetId: lead.id, values});
  await pressControl('Sign out');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('counts a photo and its file as one unsent change', async () => {
  const lead = buildLead();
  const {session, platform} = await renderScreen(SettingsScreen, {leads: [lead]});
  const payload = {attachmentId: createUuid(), kind: 'photo'};
  const file = {uri: platform.controls.createTemporaryFile(), mimeType: 'image/jpeg'};
  await act(() => session.saveChanges([{op: 'attachment.add', leadId: lead.id, payload, file}]));
  await pressControl('Sign out');
  expect(screen.getByRole('alert')).toHaveTextContent(/^1 change hasn’t reached your team/);
});

describe('account deletion', () => {
  test.each([
    ['account', memberSnapshot, 'Delete my account'],
    ['team', buildSnapshot({members: [CURRENT_MEMBER]}), 'Delete account and team'],
  ])('passes the password and the confirmed scope %s', async (scope, snapshot, label) => {
    const deleteAccount = jest.fn();
    await renderScreen(SettingsScreen, {snapshot, auth: {deleteAccount}});
    await pressControl('Delete account');
    await fillFields({'Your password': 'stand password'});
    await pressControl(label);
    expect(deleteAccount).toHaveBeenCalledWith({password: 'stand password', scope});
  });

  test('asks for the password again when the only other member leaves', async () => {
    const {session} = await renderScreen(SettingsScreen, {snapshot: memberSnapshot});
    await pressControl('Delete account');
    await fillFields({'Your password': 'stand password'});
    await act(() => session.saveTeamChange({data: buildSnapshot({members: [CURRENT_MEMBER]})}));
    expect(screen.getByLabelText('Your password')).toHaveDisplayValue('');
  });

  test('explains a wrong password', async () => {
    const deleteAccount = jest.fn().mockRejectedValue({code: 'WRONG_PASSWORD'});
    await renderScreen(SettingsScreen, {snapshot: memberSnapshot, auth: {deleteAccount}});
    await pressControl('Delete account');
    await fillFields({'Your password': 'wrong password'});
    await pressControl('Delete my account');
    expect(screen.getByRole('alert')).toHaveTextContent(/password is wrong/);
  });

  test('warns that unsent changes are lost', async () => {
    await renderWithUnsentChange({snapshot: memberSnapshot});
    await pressControl('Delete account');
    expect(screen.getByRole('alert')).toHaveTextContent(/will be lost/);
  });

  test('tells the only active member that the team is deleted too', async () => {
    const members = [CURRENT_MEMBER, {...COLLEAGUE, active: false}];
    await renderScreen(SettingsScreen, {snapshot: buildSnapshot({members})});
    await pressControl('Delete account');
    expect(screen.getByRole('button', {name: 'Delete account and team'})).toBeOnTheScreen();
  });

  test('sends the last admin to the member list', async () => {
    const {getCurrentRoute} = await renderScreen(SettingsScreen);
    await pressControl('Delete account');
    await pressControl('Open members');
    expect(getCurrentRoute().name).toBe(ROUTES.MEMBERS);
  });

  test('is open to an admin when another admin remains', async () => {
    const members = [CURRENT_MEMBER, {...COLLEAGUE, role: 'admin'}];
    await renderScreen(SettingsScreen, {snapshot: buildSnapshot({members})});
    await pressControl('Delete account');
    expect(screen.getByRole('button', {name: 'Delete my account'})).toBeOnTheScreen();
  });
});
