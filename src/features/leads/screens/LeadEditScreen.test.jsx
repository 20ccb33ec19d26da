import {act, screen} from '@testing-library/react-native';
import {buildLead, COLLEAGUE} from '../../../app/testing/factories';
import {listOperations, receiveLead} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectCurrentLeads, selectLeadById} from '../../../sync';
import {loadingStateChanged} from '../../../sync/state/leadsSlice';
import LeadEditScreen from './LeadEditScreen';

const renderForm = (lead, options) =>
  renderScreen(LeadEditScreen, {leads: [lead], params: {leadId: lead.id}, ...options});

describe('a new lead', () => {
  test('opens Lead detail after Save', async () => {
    const {getState, getCurrentRoute} = await renderScreen(LeadEditScreen);

    await typeText('Company', 'Probe AG');
    await pressControl('Save');

    const [lead] = selectCurrentLeads(getState());
    expect(lead).toMatchObject({company: 'Probe AG', isReviewed: true});
    expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEAD_DETAIL, params: {leadId: lead.id}});
  });

  test('stores the salutation, the academic title and the language', async () => {
    const {getState} = await renderScreen(LeadEditScreen);

    await pressControl('Salutation and language');
    await pressControl('Ms.', 'tab');
    await typeText('Academic title', 'Dr.');
    await typeText('Last name', 'Köhler');
    await pressControl('German', 'tab');
    await pressControl('Save');

    expect(selectCurrentLeads(getState())).toMatchObject([
      {salutation: 'ms', academicTitle: 'Dr.', language: 'de'},
    ]);
  });

  test('has no greeting fields until they are asked for', async () => {
    await renderScreen(LeadEditScreen);
    expect(screen.queryByRole('tab', {name: 'Ms.'})).toBeNull();
  });

  test('shows a language that arrives while the greeting fields are collapsed', async () => {
    const lead = buildLead();
    const {session} = await renderScreen(LeadEditScreen, {
      params: {leadId: lead.id},
      leads: [lead],
    });
    const change = {op: 'lead.update', leadId: lead.id, payload: {fields: {language: 'de'}}};

    await act(() => session.saveChanges([change]));

    expect(screen.getByText('German')).toBeOnTheScreen();
  });

  test('is not saved before the duplicate check can see every lead', async () => {
    const {session, getState} = await renderScreen(LeadEditScreen);
    act(() => session.store.dispatch(loadingStateChanged(true)));

    await typeText('Company', 'Probe AG');
    await pressControl('Save');

    expect(selectCurrentLeads(getState())).toEqual([]);
  });

  test('opens the scanner after "Save and scan next"', async () => {
    const {getCurrentRoute} = await renderScreen(LeadEditScreen);

    await typeText('Last name', 'Probe');
    await pressControl('Save and scan next');

    expect(getCurrentRoute()).toMatchObject({name: ROUTES.TABS, params: {screen: ROUTES.SCAN}});
  });

  test.each([
    ['Save', {bottom: 0}],
    ['Save and scan next', {top: 0}],
  ])('is confirmed after "%s" by a toast at %j', async (label, expectedStyle) => {
    await renderScreen(LeadEditScreen);

    await typeText('Last name', 'Probe');
    await pressControl(label);

    expect(screen.getByTestId('toastAnimatedContainer')).toHaveStyle(expectedStyle);
  });

  test('needs a last name or a company', async () => {
    const {getState} = await renderScreen(LeadEditScreen);

    await typeText('First name', 'Alex');
    await pressControl('Save');

    expect(screen.getByText('Enter a last name or a company.')).toBeOnTheScreen();
    expect(listOperations(getState())).toEqual([]);
  });

  test('clears the name error when a company is typed', async () => {
    await renderScreen(LeadEditScreen);
    await pressControl('Save');

    await typeText('Company', 'Probe AG');

    expect(screen.queryByText('Enter a last name or a company.')).not.toBeOnTheScreen();
  });

  test('keeps the input and says why when storage is full', async () => {
    const {platform} = await renderScreen(LeadEditScreen);
    await typeText('Last name', 'Probe');
    platform.controls.setStorageWriteError(new Error('ENOSPC'));

    await pressControl('Save');

    expect(screen.getByText(/couldn’t be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Probe');
  });
});

describe('typed and pasted input', () => {
  test.each([
    ['Phone', '+49 (0)30 / 000 00-12', {phone: '+49 30 000 00-12'}],
    ['Phone', '(030) 000.00.12', {phone: '030 000 00 12'}],
    ['Mobile', '\u202a+49\u00a0171\u00a00000012\u202c', {mobile: '+49 171 0000012'}],
    ['Email', ' Alex.Probe@Müller-Bau.example ', {email: 'Alex.Probe@Müller-Bau.example'}],
    ['Website', 'WWW.Probe.example', {website: 'https://WWW.Probe.example'}],
  ])('normalizes %s %j', async (label, text, expectedFields) => {
    const {getState} = await renderForm(buildLead());

    await typeText(label, text);
    await pressControl('Save');

    expect(listOperations(getState())[0].payload.fields).toEqual(expectedFields);
  });

  test.each([
    ['Phone', '030 CALL ME', /Use only digits/],
    ['Email', 'alex@probe', /Enter an email address/],
    // eslint-disable-next-line no-script-url
    ['Website', 'javascript:alert(1)', /Enter a web address/],
    ['Job title', 'x'.repeat(255), /too long/],
  ])('refuses an invalid %s', async (label, text, expectedMessage) => {
    const {getState} = await renderForm(buildLead());

    await typeText(label, text);
    await pressControl('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listOperations(getState())).toEqual([]);
  });
});

describe('a stored lead', () => {
  test('queues nothing when nothing changed', async () => {
    const {getState, getCurrentRoute} = await renderForm(buildLead());

    await pressControl('Save');

    expect(listOperations(getState())).toEqual([]);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('sends the version that the user saw when typing began', async () => {
    const lead = buildLead({version: 3});
    const {session, getState} = await renderForm(lead);
    await typeText('Job title', 'CTO');
    await receiveLead(session, {...lead, title: 'CEO'});

    await pressControl('Save');

    expect(listOperations(getState())).toMatchObject([
      {version: 3, payload: {fields: {title: 'CTO'}}},
    ]);
  });

  test('focuses the field that the route names', async () => {
    const lead = buildLead();
    await renderForm(lead, {params: {leadId: lead.id, focusField: 'email'}});

    expect(screen.getByLabelText('Email')).toHaveProp('autoFocus', true);
  });

  test('asks before unsaved changes are lost', async () => {
    await renderForm(buildLead());
    await typeText('Job title', 'CTO');

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('closes without a question after a colleague’s change', async () => {
    const lead = buildLead();
    const {session, getCurrentRoute} = await renderForm(lead);
    await receiveLead(session, {...lead, title: 'CEO'});

    await pressControl('Close');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('saves the input when the lead is deleted meanwhile', async () => {
    const lead = buildLead();
    const {session, getState} = await renderForm(lead);
    await typeText('Job title', 'CTO');
    await receiveLead(session, {...lead, deleted: true, deletedAt: lead.createdAt});

    await pressControl('Save');

    expect(selectLeadById(getState(), lead.id)).toMatchObject({title: 'CTO', deleted: true});
  });
});

describe('a scan that was opened from the list', () => {
  const scan = buildLead({isReviewed: false});
  const renderWithLead = otherLead =>
    renderScreen(LeadEditScreen, {
      leads: [scan, otherLead],
      params: {leadId: scan.id, isReviewingBatch: true},
    });

  test('opens the next unreviewed scan after "Save and check next"', async () => {
    const nextScan = buildLead({lastName: 'Dubois', email: '', isReviewed: false});
    const {getCurrentRoute} = await renderWithLead(nextScan);

    await pressControl('Save and check next');

    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.LEAD_EDIT,
      params: {leadId: nextScan.id},
    });
  });

  test("does not continue with a colleague's scan", async () => {
    await renderWithLead(buildLead({lastName: 'Dubois', isReviewed: false, ownerId: COLLEAGUE.id}));

    expect(screen.queryByText('Save and check next')).not.toBeOnTheScreen();
  });
});
