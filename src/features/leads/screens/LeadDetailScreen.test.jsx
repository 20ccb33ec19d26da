import {createTombstone} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {
  buildLead,
  buildQuestions,
  buildScan,
  buildSnapshot,
  COLLEAGUE,
} from '../../../app/testing/factories';
import {receiveLead, receiveRecognition} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById} from '../../../sync';
import LeadDetailScreen from './LeadDetailScreen';

const lead = buildLead({
  email: 'alex?cc=x@probe.example',
  phone: '+49 30 000 00-12',
  website: 'https://probe.example',
});
const memberSnapshot = buildSnapshot({role: 'member'});
const renderDetail = (shownLead, options) =>
  renderScreen(LeadDetailScreen, {leads: [shownLead], params: {leadId: shownLead.id}, ...options});

describe('contact details', () => {
  test.each([
    [/^Call/, 'tel:+49300000012'],
    [/^Write to/, 'mailto:alex%3Fcc%3Dx@probe.example'],
    [/^Open/, 'https://probe.example'],
  ])('%s opens %s', async (name, expectedUrl) => {
    const {platform} = await renderDetail(lead);

    await pressControl(name, 'link');

    expect(platform.share.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('shows the academic title, the salutation and the language', async () => {
    await renderDetail(buildLead({salutation: 'ms', academicTitle: 'Dr.', language: 'de'}));

    expect(screen.getByRole('heading', {name: 'Dr. Alex Probe'})).toBeOnTheScreen();
    expect(screen.getByText('Ms. · German')).toBeOnTheScreen();
  });

  test('names the colleague whose duplicate was merged into the lead', async () => {
    await renderDetail(buildLead({coCapturerIds: [COLLEAGUE.id]}));

    expect(screen.getByText(`Also captured by: ${COLLEAGUE.displayName}`)).toBeOnTheScreen();
  });

  test('says so when no app can open a link', async () => {
    const {platform} = await renderDetail(lead);
    platform.share.openUrl.mockRejectedValue(new Error('No handler for tel:'));

    await pressControl(/^Call/, 'link');

    expect(screen.getByText('No app on this phone can open this.')).toBeOnTheScreen();
  });

  test('leads to the email field when there is no way to reach the contact', async () => {
    const {getCurrentRoute} = await renderDetail(buildLead());

    await pressControl('Add email or phone');

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.LEAD_EDIT,
      params: {focusField: 'email'},
    });
  });

  test('explains a card that a colleague has not uploaded yet', async () => {
    await renderDetail(buildScan({ownerId: COLLEAGUE.id, uploadedMediaIds: []}));

    await pressControl('Zoom in on the card');

    expect(await screen.findByText(/still on your colleague’s phone/)).toBeOnTheScreen();
  });
});

test.each([
  [{isReviewed: false}, 'Nobody has checked this scan yet.'],
  [{ocrStatus: 'pending'}, /^The card hasn’t been read yet/],
  [{ocrStatus: 'failed'}, /^The card couldn’t be read/],
])('says what is open about a scan with %j', async (values, expectedText) => {
  await renderDetail(buildScan({isReviewed: true, ...values}));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('says that a card was read after its lead was saved', async () => {
  const scan = buildScan({isReviewed: true});
  const {session} = await renderDetail(scan);

  await receiveRecognition(session, scan, {company: 'Probe AG'});

  expect(screen.getByText('One field from the card needs a look.')).toBeOnTheScreen();
});

describe('in a team without a checklist', () => {
  const snapshot = buildSnapshot({team: {hasChecklist: false}, questions: buildQuestions({})});

  test('nothing mentions a report', async () => {
    await renderDetail(lead, {snapshot});

    expect(screen.queryByText(/report/i)).not.toBeOnTheScreen();
  });

  test('one tap asks for consent', async () => {
    const {getCurrentRoute} = await renderDetail(lead, {snapshot});

    await pressControl('Ask for consent');

    expect(getCurrentRoute().name).toBe(ROUTES.SIGNATURE);
  });

  test('the menu adds a colleague', async () => {
    const {getCurrentRoute} = await renderDetail(lead, {snapshot});

    await pressControl('More actions');
    await pressControl('Add a colleague');

    expect(getCurrentRoute().name).toBe(ROUTES.COLLEAGUE_SCAN);
  });
});

describe('deletion', () => {
  async function deleteLead() {
    await pressControl('More actions');
    await pressControl('Delete lead');
    await pressControl('Delete');
  }

  test('deletes the lead and leaves the screen', async () => {
    const {getState, getCurrentRoute} = await renderDetail(lead, {snapshot: memberSnapshot});

    await deleteLead();

    expect(selectLeadById(getState(), lead.id).deleted).toBe(true);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('restores the lead on Undo', async () => {
    const {getState} = await renderDetail(lead);
    await deleteLead();

    await pressControl('Undo');

    expect(selectLeadById(getState(), lead.id).deleted).toBe(false);
  });

  test('is disabled for a member on a colleague’s lead', async () => {
    await renderDetail(buildLead({ownerId: COLLEAGUE.id}), {snapshot: memberSnapshot});

    await pressControl('More actions');

    expect(await screen.findByRole('button', {name: 'Delete lead'})).toBeDisabled();
  });
});

describe('erasure', () => {
  async function eraseLead() {
    await pressControl('More actions');
    await pressControl('Erase now');
    await pressControl('Erase for good');
  }

  test('removes the lead from the device', async () => {
    const {http, getState, getCurrentRoute} = await renderDetail(lead);
    const leads = [createTombstone({...lead, version: 2})];
    http.respondTo('POST', `/leads/${lead.id}/erasure`, {data: {leads}});

    await eraseLead();

    expect(selectLeadById(getState(), lead.id)).toBeNull();
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('says that it needs a connection', async () => {
    await renderDetail(lead, {isOnline: false});

    await eraseLead();

    expect(await screen.findByText(/^No connection to the server/)).toBeOnTheScreen();
  });

  test('is not offered to a member', async () => {
    await renderDetail(lead, {snapshot: memberSnapshot});

    await pressControl('More actions');
    await screen.findByText('Delete lead');

    expect(screen.queryByText('Erase now')).not.toBeOnTheScreen();
  });
});

describe('a change by a colleague', () => {
  test('offers to restore a lead that was deleted', async () => {
    const {session} = await renderDetail(lead);
    await receiveLead(session, {...lead, deleted: true, deletedAt: new Date().toISOString()});

    await pressControl('Restore');

    expect(screen.getByRole('button', {name: 'Edit'})).toBeOnTheScreen();
  });

  test('shows nothing of a lead that was erased', async () => {
    const {session} = await renderDetail(lead);

    await receiveLead(session, createTombstone(lead));

    expect(screen.getByText('This lead no longer exists')).toBeOnTheScreen();
    expect(screen.queryByText(/Probe/)).not.toBeOnTheScreen();
  });

  test('shows the survivor of a merge', async () => {
    const survivor = buildLead({firstName: 'Alexander'});
    const {session} = await renderDetail(lead, {leads: [lead, survivor]});

    await receiveLead(session, createTombstone(lead, survivor.id));

    expect(screen.getByText('Alexander Probe')).toBeOnTheScreen();
    expect(screen.getByText('The lead you opened was merged into this one.')).toBeOnTheScreen();
  });
});
