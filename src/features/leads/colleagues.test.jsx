import {screen} from '@testing-library/react-native';
import {buildLead, buildScan} from '../../app/testing/factories';
import {receiveRecognition} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl, typeText} from '../../app/testing/userActions';
import {selectCurrentLeads} from '../../sync';
import LeadEditScreen from './screens/LeadEditScreen';

async function enterColleague(lead) {
  const app = await renderScreen(LeadEditScreen, {leads: [lead], params: {colleagueId: lead.id}});
  await typeText('Last name', 'Olsen');
  return app;
}

test('shows the company of a first card that is read while the form is open', async () => {
  const scan = buildScan();
  const {session} = await enterColleague(scan);

  await receiveRecognition(session, scan, {company: 'Probe AG'});

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Probe AG');
});

test('records a preset company that the member clears', async () => {
  const {getState} = await enterColleague(buildLead({company: 'Probe AG'}));
  await typeText('Company', '');

  await pressControl('Save');

  const colleague = selectCurrentLeads(getState()).find(({lastName}) => lastName === 'Olsen');
  expect(colleague).toMatchObject({company: '', fieldWrites: {company: expect.anything()}});
});
