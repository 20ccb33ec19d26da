import {createTombstone} from '@fairjot/domain';
import {screen} from '@testing-library/react-native';
import {
  buildLead,
  buildScan,
  buildSnapshot,
  COLLEAGUE,
  CURRENT_MEMBER,
} from '../../../app/testing/factories';
import {listOperations, receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {selectCurrentLeads} from '../../../sync';
import LeadEditScreen from './LeadEditScreen';

const renderForm = (lead, options) =>
  renderScreen(LeadEditScreen, {leads: [lead], params: {leadId: lead.id}, ...options});

describe('duplicate warning', () => {
  const existingLead = buildLead({email: 'alex.probe@müller-bau.example', ownerId: COLLEAGUE.id});

  async function submitDuplicate() {
    const snapshot = buildSnapshot({role: 'member'});
    const result = await renderScreen(LeadEditScreen, {leads: [existingLead], snapshot});
    await typeText('Last name', 'Probe');
    await typeText('Email', ' Alex.Probe@Müller-Bau.example ');
    await typeText('Mobile', '0171 0000012');
    await pressControl('Save');
    return result;
  }

  test('holds back a lead with the same email in another letter case', async () => {
    const {getState} = await submitDuplicate();

    expect(await screen.findByText('Already captured?')).toBeOnTheScreen();
    expect(listOperations(getState())).toEqual([]);
  });

  test('creates a second lead on "Save anyway"', async () => {
    const {getState} = await submitDuplicate();

    await pressControl('Save anyway');

    expect(selectCurrentLeads(getState())).toHaveLength(2);
  });

  test('adds the typed details to the existing lead on "Open existing"', async () => {
    const {getState, getCurrentRoute} = await submitDuplicate();

    await pressControl('Open existing');

    expect(selectCurrentLeads(getState())).toMatchObject([
      {id: existingLead.id, mobile: '0171 0000012'},
    ]);
    expect(getCurrentRoute().params).toEqual({leadId: existingLead.id});
  });

  test.each([
    ['deleted', {...existingLead, deleted: true}],
    ['erased', createTombstone(existingLead)],
  ])('closes when the existing lead is %s', async (_description, changedLead) => {
    const {session} = await submitDuplicate();

    await receiveLead(session, changedLead);

    expect(screen.queryByText('Already captured?')).not.toBeOnTheScreen();
  });

  test('does not warn about the same company alone', async () => {
    const {getState} = await renderScreen(LeadEditScreen, {leads: [buildLead()]});

    await typeText('Company', 'Probe AG');
    await pressControl('Save');

    expect(selectCurrentLeads(getState())).toHaveLength(2);
  });

  test('does not warn again when an edit leaves the identity alone', async () => {
    const lead = buildLead();
    const {getCurrentRoute} = await renderForm(lead, {leads: [lead, existingLead]});

    await typeText('Job title', 'CTO');
    await pressControl('Save');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('keeps a reviewed lead when the user opens its duplicate', async () => {
    const lead = buildLead({lastName: 'Muster'});
    const {getState, getCurrentRoute} = await renderForm(lead, {leads: [lead, existingLead]});
    await typeText('Email', existingLead.email);
    await pressControl('Save');

    await pressControl('Open existing');

    expect(getCurrentRoute().params).toEqual({leadId: existingLead.id});
    expect(listOperations(getState())).toEqual([]);
  });
});

describe('"Open existing", offline', () => {
  const existingLead = buildLead({title: 'Buyer', ownerId: COLLEAGUE.id});
  const contact = {firstName: 'Alex', lastName: 'Probe', company: 'Probe AG'};

  /** Returns the event's leads after a scan with `overrides` has been merged. */
  async function openExisting(overrides) {
    const lead = buildScan({...contact, ...overrides});
    const {getState} = await renderForm(lead, {leads: [lead, existingLead], isOnline: false});
    await pressControl('Save');
    await pressControl('Open existing');
    return selectCurrentLeads(getState());
  }

  test.each([
    ['the star', {favorite: true}],
    ['a note', {notes: [{id: 'note', text: 'Wants a quote'}]}],
    ['a card that is still unread', {cardImageId: buildScan().cardImageId, ocrStatus: 'pending'}],
  ])('moves %s to the existing lead', async (_description, overrides) => {
    expect(await openExisting(overrides)).toMatchObject([{id: existingLead.id, ...overrides}]);
  });

  test('fills an empty field with a value that was marked "Check"', async () => {
    const overrides = {city: 'Köln', recognizedFields: ['city'], uncertainFields: ['city']};

    expect(await openExisting(overrides)).toMatchObject([{city: 'Köln'}]);
  });

  test('keeps a differing value as an earlier value', async () => {
    expect(await openExisting({title: 'CTO', recognizedFields: ['title']})).toMatchObject([
      {title: 'Buyer', earlierValues: [{value: 'CTO'}]},
    ]);
  });
});

describe('a scan that precedes a colleague’s lead of the same person', () => {
  const firstScan = buildScan({firstName: 'Alex', lastName: 'Probe', company: 'Probe AG'});
  const laterLead = buildLead({ownerId: COLLEAGUE.id, createdAt: '2027-04-19T17:00:00.000Z'});

  async function saveScanAs(role) {
    const options = {leads: [firstScan, laterLead], snapshot: buildSnapshot({role})};
    const result = await renderForm(firstScan, {...options, isOnline: false});
    await pressControl('Save');
    return result;
  }

  test('survives an admin’s "Open existing"', async () => {
    const {getState} = await saveScanAs('admin');

    await pressControl('Open existing');

    expect(selectCurrentLeads(getState())).toMatchObject([
      {id: firstScan.id, ownerId: CURRENT_MEMBER.id, coCapturerIds: [COLLEAGUE.id]},
    ]);
  });

  test('is not merged by a member’s "Open existing"', async () => {
    const {getState} = await saveScanAs('member');

    await pressControl('Open existing');

    expect(selectCurrentLeads(getState())).toHaveLength(2);
  });

  test('tells a member to save it', async () => {
    await saveScanAs('member');

    expect(screen.getByText(/was captured later, so save your entry/)).toBeOnTheScreen();
  });
});
