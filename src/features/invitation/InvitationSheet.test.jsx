import {act, render, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {createFakePlatform} from '../../../dev/testing/createFakePlatform';
import App from '../../app/App';
import {CURRENT_EVENT} from '../../app/testing/factories';
import {mockHttp} from '../../app/testing/mockHttp';
import {renderScreen} from '../../app/testing/renderScreen';
import {fillFields, pressControl} from '../../app/testing/userActions';
import RemovedMemberScreen from '../auth/screens/RemovedMemberScreen';
import InvitationSheet from './InvitationSheet';

const BUILT_IN_ORIGIN = 'https://fairjot.example';
const OTHER_ORIGIN = 'https://leads.acme.example';
const SERVER_RESPONSE = {data: {product: 'fairjot', formatVersion: 2}};

let platform, http;

function openLink(origin = OTHER_ORIGIN) {
  return act(async () => platform.controls.openLink(`fairjot://join?server=${origin}#K7M4QX`));
}

beforeEach(() => {
  platform = createFakePlatform({apiUrl: `${BUILT_IN_ORIGIN}/api/v1`});
  http = mockHttp();
  http.respondTo('GET', `${BUILT_IN_ORIGIN}/api/v1/server`, SERVER_RESPONSE);
  http.respondTo('GET', `${OTHER_ORIGIN}/api/v1/server`, SERVER_RESPONSE);
});

describe('while signed out', () => {
  beforeEach(async () => {
    render(<App platform={platform} />);
    await screen.findByRole('button', {name: 'Join team'});
  });

  function expectFilledForm() {
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
    expect(screen.getByText('leads.acme.example')).toBeOnTheScreen();
  }

  test('a link shows its host and contacts no server', async () => {
    await openLink();

    expect(screen.getByText('leads.acme.example')).toBeOnTheScreen();
    expect(http.requests).toEqual([]);
  });

  test('a confirmed link opens Join team with the server and the code', async () => {
    await openLink();
    await pressControl('Continue');

    expectFilledForm();
  });

  test('a confirmed link closes the password reset', async () => {
    await pressControl('Sign in');
    await pressControl('Forgot your password?');
    await openLink();
    await pressControl('Continue');

    expectFilledForm();
  });

  test("another server's link that is pasted as the code is asked about", async () => {
    await pressControl('Join team');
    await fillFields({'Invite code': `Join Acme on Fairjot: ${OTHER_ORIGIN}/join#K7M4QX`});
    await pressControl('Continue');

    expectFilledForm();
  });

  test('a link to plain HTTP is refused', async () => {
    await openLink('http://leads.acme.example');
    await pressControl('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/only over HTTPS/);
  });
});

describe('while signed in', () => {
  let signOutKeepingDrafts, session;

  beforeEach(async () => {
    signOutKeepingDrafts = jest.fn();
    const auth = {signOutKeepingDrafts};
    ({session} = await renderScreen(InvitationSheet, {platform, http, auth}));
  });

  test.each([BUILT_IN_ORIGIN, OTHER_ORIGIN])(
    'a declined link to %s has no effect',
    async origin => {
      await openLink(origin);
      await pressControl('Stay signed in');

      expect(signOutKeepingDrafts).not.toHaveBeenCalled();
      expect(http.requests).toEqual([]);
    },
  );

  test('a confirmed link signs out', async () => {
    await openLink();
    await pressControl('Sign out and continue');

    expect(signOutKeepingDrafts).toHaveBeenCalledTimes(1);
  });

  test('a link to an unreachable server does not sign out', async () => {
    await openLink('https://offline.example');
    await pressControl('Sign out and continue');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t answer/);
    expect(signOutKeepingDrafts).not.toHaveBeenCalled();
  });

  test('declining during the check does not sign out', async () => {
    let sendResponse;
    http.respondTo('GET', OTHER_ORIGIN, () => new Promise(resolve => (sendResponse = resolve)));
    await openLink();
    await pressControl('Sign out and continue');
    await pressControl('Stay signed in');

    await act(async () => sendResponse(SERVER_RESPONSE));

    expect(signOutKeepingDrafts).not.toHaveBeenCalled();
  });

  test('the question counts the unsent changes', async () => {
    const payload = {eventId: CURRENT_EVENT.id, fields: {lastName: 'Probe'}};
    await act(() => session.saveChanges([{op: 'lead.create', leadId: createUuid(), payload}]));

    await openLink();

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 change hasn’t reached/);
  });
});

test("a confirmed link to a removed member's server fills in the code", async () => {
  const Screen = () => (
    <>
      <RemovedMemberScreen />
      <InvitationSheet />
    </>
  );
  await renderScreen(Screen, {platform, http, auth: {status: 'removed', unsentCount: 0}});

  await openLink(BUILT_IN_ORIGIN);
  await pressControl('Continue');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});
