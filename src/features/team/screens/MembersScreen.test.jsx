import {screen} from '@testing-library/react-native';
import {
  buildMember,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {buildErrorResponse} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {buildMembers} from '../testing/factories';
import MembersScreen from './MembersScreen';

const FORMER_MEMBER = {...COLLEAGUE, email: null, active: false};

const renderMembers = parts => renderScreen(MembersScreen, {snapshot: buildSnapshot(parts)});
const buildResponse = colleague => ({data: buildSnapshot({members: [CURRENT_MEMBER, colleague]})});

async function removeColleague() {
  await pressControl(/Tom Berger/);
  await pressControl('Remove from team');
  await pressControl('Remove member');
}

test.each([
  ['member', 'Make admin', 'admin'],
  ['admin', 'Remove admin rights', 'member'],
])('changes the role %s with "%s"', async (role, action, expectedRole) => {
  const {http} = await renderMembers({members: [CURRENT_MEMBER, {...COLLEAGUE, role}]});
  http.respondTo('PATCH', '/members', buildResponse({...COLLEAGUE, role: expectedRole}));

  await pressControl(/Tom Berger/);
  await pressControl(action);
  await pressControl('Change role');

  expect(http.requests).toMatchObject([
    {method: 'PATCH', url: `/members/${COLLEAGUE.id}`, body: {role: expectedRole}},
  ]);
});

test('lists a removed member under former members', async () => {
  const {http} = await renderMembers();
  const response = buildResponse(FORMER_MEMBER);
  http.respondTo('DELETE', `/members/${COLLEAGUE.id}`, response);

  await removeColleague();

  expect(screen.getByRole('button', {name: /Tom Berger/})).toHaveTextContent(/Anonymize/);
});

test('anonymizes a former member after a confirmation', async () => {
  const {http} = await renderMembers({members: [CURRENT_MEMBER, FORMER_MEMBER]});
  const response = {data: buildSnapshot({members: [CURRENT_MEMBER]})};
  http.respondTo('POST', `/members/${COLLEAGUE.id}/anonymization`, response);

  await pressControl(/Tom Berger/);
  await pressControl('Anonymize');

  expect(screen.queryByRole('heading', {name: 'Former members'})).not.toBeOnTheScreen();
});

test('hides former members from a member who is not an admin', async () => {
  await renderMembers({members: [{...CURRENT_MEMBER, role: 'member'}, FORMER_MEMBER]});

  expect(screen.queryByText('Tom Berger')).not.toBeOnTheScreen();
});

test('says why a removal fails without a connection', async () => {
  await renderMembers();

  await removeColleague();

  expect(await screen.findByText(/No connection to the server/)).toBeOnTheScreen();
});

test("disables the last admin's demotion and explains it", async () => {
  await renderMembers();

  await pressControl(/Lena Fischer/);

  expect(screen.getByRole('button', {name: 'Remove admin rights'})).toBeDisabled();
  expect(screen.getByText(/A team needs an admin/)).toBeOnTheScreen();
});

test("shows the server's refusal when the other admin has just left", async () => {
  const {http} = await renderMembers({members: [CURRENT_MEMBER, {...COLLEAGUE, role: 'admin'}]});
  http.respondTo('PATCH', '/members', buildErrorResponse(409, 'LAST_ADMIN'));

  await pressControl(/Lena Fischer/);
  await pressControl('Remove admin rights');
  await pressControl('Change role');

  expect(await screen.findByText(/A team needs an admin/)).toBeOnTheScreen();
});

test('offers no action to a member who is not an admin', async () => {
  await renderMembers({role: 'member'});

  expect(screen.queryAllByRole('button', {name: /Tom Berger|Invite/})).toEqual([]);
});

test('finds a member of a large team by another spelling of the name', async () => {
  const member = buildMember({displayName: 'Eva Müller'});
  await renderMembers({members: [CURRENT_MEMBER, member, ...buildMembers(8)]});

  await fillFields({'Search members': 'mueller'});

  expect(screen.getByRole('button', {name: /@acme/})).toHaveTextContent(/Eva Müller/);
});
