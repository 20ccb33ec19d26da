import {FORMER_MEMBERS} from '@fairjot/domain';
import {act, screen, within} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {readQrCode} from '../../../../dev/testing/readQrCode';
import {
  buildLead,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_EVENT,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {createTheme} from '../../../design-system';
import {ROUTES} from '../../../navigation/routes';
import {loadingStateChanged} from '../../../sync/state/leadsSlice';
import {buildLeads, buildMembers, buildTarget} from '../testing/factories';
import TeamScreen from './TeamScreen';

const {colors} = createTheme('#4338CA', 'light');

function renderTeam({leads, isOnline, ...snapshotParts} = {}) {
  return renderScreen(TeamScreen, {leads, isOnline, snapshot: buildSnapshot(snapshotParts)});
}

const getMemberRow = name => screen.getByRole('button', {name: new RegExp(`^${name}: `)});

describe('team target', () => {
  test('shows the count against the goal', async () => {
    await renderTeam({targets: [buildTarget({goal: 4})], leads: buildLeads(3)});

    expect(screen.getByLabelText(/^Team target, 3 of 4 leads, 75%, 1 to go/)).toBeOnTheScreen();
  });

  test('shows the total without a target', async () => {
    await renderTeam({role: 'member', leads: buildLeads(1)});

    expect(screen.getByLabelText(/^Team total, 1 lead, No team target/)).toBeOnTheScreen();
  });

  test("counts today's leads", async () => {
    const leads = [new Date(), new Date(0)].map(date => buildLead({createdAt: date.toISOString()}));
    await renderTeam({leads});

    expect(screen.getByText(/· 1 today$/)).toBeOnTheScreen();
  });

  test('leaves out deleted leads and other events', async () => {
    const leads = [buildLead(), buildLead({deleted: true}), buildLead({eventId: createUuid()})];
    await renderTeam({leads});

    expect(screen.getByLabelText(/^Team total, 1 lead,/)).toBeOnTheScreen();
  });

  test('counts a lead that is saved offline at once', async () => {
    const {session} = await renderTeam({isOnline: false});
    const payload = {eventId: CURRENT_EVENT.id, fields: {lastName: 'Probe', isReviewed: true}};

    await act(() => session.saveChanges([{op: 'lead.create', leadId: createUuid(), payload}]));

    expect(screen.getByLabelText(/^Team total, 1 lead,/)).toBeOnTheScreen();
  });

  test('follows the metric switch', async () => {
    const targets = [buildTarget(), buildTarget({metric: 'favorites', goal: 2})];
    await renderTeam({targets, leads: [buildLead({favorite: true}), buildLead()]});

    await pressControl('Favorites', 'radio');

    expect(screen.getByLabelText(/^Team target, 1 of 2 favorites, 50%/)).toBeOnTheScreen();
  });
});

describe('members', () => {
  test.each([
    [4, '80%', colors.textPrimary],
    [5, '100%', colors.success],
    [6, '120%', colors.success],
  ])('shows %i of 5 leads as %s, green from 100%%', async (leadCount, percentText, color) => {
    await renderTeam({
      targets: [buildTarget({memberId: COLLEAGUE.id})],
      leads: buildLeads(leadCount, {ownerId: COLLEAGUE.id}),
    });

    expect(within(getMemberRow('Tom Berger')).getByText(percentText)).toHaveStyle({color});
  });

  test("counts removed members' and deleted accounts' leads as former members", async () => {
    await renderTeam({
      members: [CURRENT_MEMBER, {...COLLEAGUE, active: false}],
      leads: [buildLead({ownerId: COLLEAGUE.id}), buildLead({ownerId: createUuid()})],
    });

    expect(getMemberRow('Former members')).toHaveAccessibleName('Former members: 2 leads');
  });

  test('shortens a large team to its leaders and the signed-in member', async () => {
    await renderTeam({members: [...buildMembers(59), CURRENT_MEMBER]});

    expect(screen.getAllByRole('button', {name: /^(Colleague \d+|You): /})).toHaveLength(6);
  });

  test('shows the whole team on request', async () => {
    await renderTeam({members: [...buildMembers(11), CURRENT_MEMBER]});

    await pressControl('Show all 12 members');

    expect(screen.getAllByRole('button', {name: /^(Colleague \d+|You): /})).toHaveLength(12);
  });
});

describe('charts', () => {
  test('describes the ranking in order', async () => {
    await renderTeam({leads: [buildLead(), ...buildLeads(2, {ownerId: COLLEAGUE.id})]});

    const bars = screen.getAllByRole('button', {name: /Rank \d$/});

    expect(bars.map(bar => bar.props.accessibilityLabel)).toEqual([
      'Tom Berger: 2 leads, Rank 1',
      'You: 1 lead, Rank 2',
    ]);
  });

  test("describes the days in the event's time zone, and what lies outside them", async () => {
    await renderTeam({
      events: [{...CURRENT_EVENT, startDate: '2026-04-19', endDate: '2026-04-20'}],
      leads: ['2026-04-19T22:30:00.000Z', '2026-04-20T22:30:00.000Z'].map(createdAt =>
        buildLead({createdAt}),
      ),
    });

    expect(screen.getByRole('img', {name: /^Leads per day/})).toHaveAccessibleName(
      'Leads per day. 19 Apr: 0, 20 Apr: 1, After the event: 1',
    );
  });

  test('offers to scan a card in place of empty charts', async () => {
    const {getCurrentRoute} = await renderTeam();

    await pressControl('Scan a card');

    expect(getCurrentRoute().name).toBe(ROUTES.SCAN);
  });
});

describe('a figure', () => {
  const leads = [
    buildLead({ownerId: COLLEAGUE.id, favorite: true, createdAt: '2026-04-20T10:00:00.000Z'}),
    buildLead({ownerId: createUuid(), createdAt: '2026-04-25T10:00:00.000Z'}),
  ];
  const events = [{...CURRENT_EVENT, startDate: '2026-04-19', endDate: '2026-04-20'}];

  test.each([
    ['Leads', /^Team total/, {}],
    ['Leads', /^Former members/, {memberId: FORMER_MEMBERS}],
    ['Leads', /^After the event/, {fromDay: '2026-04-21'}],
    ['Favorites', /^Tom Berger/, {favorites: true, memberId: COLLEAGUE.id}],
    ['Favorites', /^20 Apr/, {favorites: true, fromDay: '2026-04-20', toDay: '2026-04-20'}],
  ])('of %s named %s opens its leads', async (metricName, name, expectedFilters) => {
    const {getCurrentRoute} = await renderTeam({leads, events});

    await pressControl(metricName, 'radio');
    await pressControl(name);

    expect(getCurrentRoute().params.filters).toEqual(expectedFilters);
  });
});

describe('figures per person', () => {
  test.each([
    ['everyone', 'member', true],
    ['admins', 'member', false],
    ['admins', 'admin', true],
    ['nobody', 'admin', false],
  ])("for %s show a %s a colleague's row: %s", async (memberFiguresAudience, role, isVisible) => {
    await renderTeam({role, team: {memberFiguresAudience}});

    expect(screen.queryByText('Tom Berger') !== null).toBe(isVisible);
  });

  test('for nobody keep the own target, without a rank', async () => {
    await renderTeam({
      team: {memberFiguresAudience: 'nobody'},
      targets: [buildTarget({memberId: CURRENT_MEMBER.id})],
      leads: buildLeads(1),
    });

    expect(getMemberRow('You')).toHaveAccessibleName('You: 1 of 5 leads, 20%');
  });
});

describe('before the leads are on the device', () => {
  const otherEvent = {...CURRENT_EVENT, id: createUuid()};

  test.each([
    ['a skeleton online', true, () => screen.getByLabelText('Loading')],
    ['an explanation offline', false, () => screen.getByText('No figures on this phone yet')],
  ])('shows %s', async (_, isOnline, getElement) => {
    const {session, http} = await renderTeam({isOnline, events: [CURRENT_EVENT, otherEvent]});
    http.respondTo('GET', '/', () => new Promise(() => {}));

    await act(() => session.savePreference('currentEventId', otherEvent.id));

    expect(getElement()).toBeOnTheScreen();
  });

  test('shows a skeleton offline while the stored leads load', async () => {
    const {session} = await renderTeam({isOnline: false, events: [CURRENT_EVENT, otherEvent]});
    await act(() => session.savePreference('currentEventId', otherEvent.id));

    act(() => session.store.dispatch(loadingStateChanged(true)));

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});

describe('admin actions', () => {
  test('are hidden from a member', async () => {
    await renderTeam({role: 'member'});

    expect(screen.queryAllByRole('button', {name: /Set targets|Invite|Manage/})).toEqual([]);
  });

  test('opens the targets of the selected metric', async () => {
    const {getCurrentRoute} = await renderTeam();

    await pressControl('Emails sent', 'radio');
    await pressControl('Set targets');

    expect(getCurrentRoute()).toMatchObject({name: ROUTES.TARGETS, params: {metric: 'mailsSent'}});
  });

  test('shares the invitation link', async () => {
    const {platform} = await renderTeam();

    await pressControl('Invite colleagues');
    await pressControl('Share link');

    expect(platform.share.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Acme.* http:\/\/127.0.0.1:4000\/join#K7M4QX$/),
    );
  });

  test('shows the invitation link as a QR code', async () => {
    await renderTeam();

    await pressControl('Invite colleagues');

    const qrCode = await screen.findByRole('img', {name: 'QR code of the invitation'});
    expect(await readQrCode(qrCode)).toBe('http://127.0.0.1:4000/join#K7M4QX');
  });

  test('shows the regenerated invite code', async () => {
    const {http} = await renderTeam();
    const data = buildSnapshot({team: {inviteCode: 'AB23CD'}});
    http.respondTo('POST', '/team/invite-code', {data});

    await pressControl('Invite colleagues');
    await pressControl('Create a new code');
    await pressControl('Replace code');

    expect(await screen.findByLabelText('Invite code: A B 2 3 C D')).toBeOnTheScreen();
  });
});

test('prompts an admin without colleagues to invite them', async () => {
  await renderTeam({members: buildSnapshot().members.slice(0, 1)});

  await pressControl(/^Just you so far/);

  expect(await screen.findByRole('button', {name: 'Share link'})).toBeOnTheScreen();
});
