import {screen} from '@testing-library/react-native';
import {buildLead, buildScan} from '../../app/testing/factories';
import {receiveRecognition} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl, typeText} from '../../app/testing/userActions';
import {ROUTES} from '../../navigation/routes';
import {selectLeadById} from '../../sync';
import LeadDetailScreen from './screens/LeadDetailScreen';
import LeadEditScreen from './screens/LeadEditScreen';
import LeadsScreen from './screens/LeadsScreen';

const badgeCode = '4711081542';
const buildBadgeLead = overrides =>
  buildScan({badgeCode, ocrStatus: 'done', isReviewed: true, ...overrides});
const renderLead = (Screen, lead, otherLeads = []) =>
  renderScreen(Screen, {leads: [lead, ...otherLeads], params: {leadId: lead.id}});

test('reports a scan that holds only a code as a success', async () => {
  const scan = buildScan();
  const {session} = await renderLead(LeadEditScreen, scan);

  await receiveRecognition(session, scan, {badgeCode});

  expect(screen.getByText('Badge read')).toBeOnTheScreen();
  expect(screen.getByLabelText('Badge code')).toHaveDisplayValue(badgeCode);
});

test('saves a badge without a name', async () => {
  const scan = buildScan();
  const {session, getState} = await renderLead(LeadEditScreen, scan);
  await receiveRecognition(session, scan, {badgeCode});

  await pressControl('Save');

  expect(selectLeadById(getState(), scan.id).isReviewed).toBe(true);
});

test('asks for a name once the code is removed', async () => {
  await renderLead(LeadEditScreen, buildBadgeLead());

  await typeText('Badge code', '');
  await pressControl('Save');

  expect(screen.getByText('Enter a last name or a company.')).toBeOnTheScreen();
});

test('has no field for a code that the lead lacks', async () => {
  await renderLead(LeadEditScreen, buildLead());

  expect(screen.queryByLabelText('Badge code')).toBeNull();
});

test('warns of a badge that the team has scanned', async () => {
  await renderLead(LeadEditScreen, buildBadgeLead({isReviewed: false}), [buildBadgeLead()]);

  await pressControl('Save');

  expect(screen.getByText('Already captured?')).toBeOnTheScreen();
});

test('lists a badge by its code, with details to come', async () => {
  await renderLead(LeadsScreen, buildBadgeLead());

  expect(screen.getByText(`Badge ${badgeCode}`)).toBeOnTheScreen();
  expect(screen.getByText('Details to come')).toBeOnTheScreen();
});

test('offers to add a card to a badge without details', async () => {
  const {getCurrentRoute} = await renderLead(LeadDetailScreen, buildBadgeLead());

  await pressControl(/Details are still to come/);

  expect(getCurrentRoute().name).toBe(ROUTES.CARD_RETAKE);
});

test('shows the code of a lead that has a name', async () => {
  await renderLead(LeadDetailScreen, buildLead({badgeCode}));

  expect(screen.getByText(`Badge code: ${badgeCode}`)).toBeOnTheScreen();
  expect(screen.queryByText(/Details are still to come/)).toBeNull();
});

test('shows a profile as a link', async () => {
  await renderLead(LeadDetailScreen, buildLead({profileUrl: 'https://profiles.example/alex'}));

  expect(screen.getByRole('link', {name: 'Open profiles.example/alex'})).toBeOnTheScreen();
});
