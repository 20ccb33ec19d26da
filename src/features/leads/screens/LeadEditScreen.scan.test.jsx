import {act, screen} from '@testing-library/react-native';
import {buildScan, COLLEAGUE} from '../../../app/testing/factories';
import {listOperations, receiveRecognition} from '../../../app/testing/leadChanges';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl, typeText} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {selectLeadById} from '../../../sync';
import {buildAttachment} from '../../conversation/testing/factories';
import {RECOGNITION_TIMEOUT_MS} from '../hooks/useRecognitionStatus';
import LeadEditScreen from './LeadEditScreen';

const scan = buildScan();
const renderForm = (lead, options) =>
  renderScreen(LeadEditScreen, {leads: [lead], params: {leadId: lead.id}, ...options});

describe('recognition', () => {
  test('fills the open form', async () => {
    const {session} = await renderForm(scan);

    await receiveRecognition(session, scan, {lastName: 'Probe'});

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Probe');
  });

  test('keeps a typed value', async () => {
    const {session, getState} = await renderForm(scan);
    await typeText('Company', 'Probe AG');

    await receiveRecognition(session, scan, {lastName: 'Probe', company: 'Prohe AG'});
    await pressControl('Save');

    expect(selectLeadById(getState(), scan.id)).toMatchObject({
      lastName: 'Probe',
      company: 'Probe AG',
    });
  });

  test('reviews the values that arrived after the first keystroke', async () => {
    const {session, getState} = await renderForm(scan);
    await typeText('Company', 'Probe AG');
    await receiveRecognition(session, scan, {lastName: 'Probe'});

    await pressControl('Save');

    expect(selectLeadById(getState(), scan.id).isReviewed).toBe(true);
  });

  test('names the fields that a card has added to a saved lead', async () => {
    const lead = buildScan({lastName: 'Probe', isReviewed: true});
    const {session} = await renderForm(lead);

    await receiveRecognition(session, lead, {lastName: 'Probe', mobile: '0171 1', city: 'Köln'});

    expect(screen.getByText('New from the card: Mobile, City')).toBeOnTheScreen();
  });

  test('offers to add the back of the card', async () => {
    const {getCurrentRoute} = await renderForm(buildScan({ocrStatus: 'done'}));

    await pressControl('Add the back of the card');

    expect(getCurrentRoute()).toMatchObject({name: ROUTES.CARD_RETAKE, params: {side: 'back'}});
  });

  test('does not ask for the back of a card with a second photo', async () => {
    const attachments = [buildAttachment('photo', {ocrStatus: 'done'})];

    await renderForm(buildScan({ocrStatus: 'done', attachments}));

    expect(screen.getByRole('button', {name: 'Add another card photo'})).toBeOnTheScreen();
  });

  test('puts a suggested value into the form on "Use"', async () => {
    const lead = buildScan({company: 'Probe AG', isReviewed: true});
    const {session} = await renderForm(lead);
    await receiveRecognition(session, lead, {company: 'Probe SE'});

    await pressControl('Use: Probe SE');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Probe SE');
  });

  test('saves the removal of a recognized value', async () => {
    const {session, getState} = await renderForm(scan);
    await receiveRecognition(session, scan, {lastName: 'Probe', title: 'Since 1952'});

    await typeText('Job title', '');
    await pressControl('Save');

    expect(selectLeadById(getState(), scan.id).title).toBe('');
  });

  test('marks an uncertain field', async () => {
    const {session} = await renderForm(scan);

    await receiveRecognition(session, scan, {company: 'Prohe AG'}, ['company']);

    expect(screen.getByText('Check')).toBeOnTheScreen();
    expect(screen.getByText(/^One field needs a look/)).toBeOnTheScreen();
  });

  test('clears the mark on edit', async () => {
    const {session} = await renderForm(scan);
    await receiveRecognition(session, scan, {company: 'Prohe AG'}, ['company']);

    await typeText('Company', 'Probe AG');

    expect(screen.queryByText('Check')).not.toBeOnTheScreen();
  });

  test('says that an offline scan is read later', async () => {
    await renderForm(scan, {isOnline: false});

    expect(screen.getByText('It is read as soon as you are back online.')).toBeOnTheScreen();
  });

  test('saves a pending scan without a name and leaves its fields to recognition', async () => {
    const {getState} = await renderForm(scan, {isOnline: false});

    await pressControl('Save');

    expect(listOperations(getState()).map(({payload}) => payload)).toEqual([
      {fields: {isReviewed: true}},
    ]);
  });

  test('needs a name once recognition has failed', async () => {
    await renderForm(buildScan({ocrStatus: 'failed', ocrError: 'CARD_UNREADABLE'}));

    await pressControl('Save');

    expect(screen.getByText('Enter a last name or a company.')).toBeOnTheScreen();
  });

  test('retries a failed recognition', async () => {
    const {getState} = await renderForm(
      buildScan({ocrStatus: 'failed', ocrError: 'RECOGNITION_FAILED'}),
    );

    await pressControl('Try again');

    expect(listOperations(getState())).toMatchObject([{op: 'recognition.retry'}]);
  });

  test('offers a retake of an unreadable photo', async () => {
    const lead = buildScan({ocrStatus: 'failed', ocrError: 'CARD_UNREADABLE'});
    const {getCurrentRoute} = await renderForm(lead);

    await pressControl('Retake');

    expect(getCurrentRoute()).toMatchObject({name: ROUTES.CARD_RETAKE, params: {leadId: lead.id}});
  });
});

describe('the recognition timeout', () => {
  beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']}));
  afterEach(() => jest.useRealTimers());

  const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

  test('ends the spinner after 15 seconds', async () => {
    await renderForm(scan);

    await advanceTime(14_999);
    expect(screen.getByText('Reading card…')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText('Taking longer')).toBeOnTheScreen();
  });

  test('does not drop a late result', async () => {
    const {session} = await renderForm(scan);
    await advanceTime(RECOGNITION_TIMEOUT_MS);

    await receiveRecognition(session, scan, {lastName: 'Probe'});

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Probe');
  });
});

describe('leaving', () => {
  test('keeps the scan and the typed values for later', async () => {
    const {getState, getCurrentRoute} = await renderForm(scan);
    await typeText('First name', 'Alex');

    await pressControl('Close');
    await pressControl('Keep for later');

    expect(selectLeadById(getState(), scan.id)).toMatchObject({
      firstName: 'Alex',
      isReviewed: false,
    });
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('stays open when a typed value cannot be kept', async () => {
    await renderForm(scan);
    await typeText('Email', 'alex@');

    await pressControl('Close');
    await pressControl('Keep for later');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  test('moves a discarded scan to Recently deleted', async () => {
    const {getState, getCurrentRoute} = await renderForm(scan);

    await pressControl('Close');
    await pressControl('Discard scan');

    expect(selectLeadById(getState(), scan.id).deleted).toBe(true);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('offers no discard for a saved lead that is back under review', async () => {
    const savedLead = buildScan({isReviewed: true});
    const {session, getCurrentRoute} = await renderForm(savedLead);
    await receiveRecognition(session, savedLead, {lastName: 'Probe'});

    await pressControl('Close');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('closes a colleague’s scan without a question', async () => {
    const {getCurrentRoute} = await renderForm(buildScan({ownerId: COLLEAGUE.id}));

    await pressControl('Close');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});
