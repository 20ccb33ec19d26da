import {screen} from '@testing-library/react-native';
import {buildLead} from '../../../app/testing/factories';
import {mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {buildCrmSnapshot} from '../testing/crmFactories';
import CrmStatusSection from './CrmStatusSection';

function renderStatus(data, crmSettings) {
  const http = mockHttp();
  http.respondTo('GET', '/leads/', {data});
  const lead = buildLead({version: 2});
  const snapshot = buildCrmSnapshot({crmSettings});
  return renderScreen(() => <CrmStatusSection lead={lead} />, {snapshot, http});
}

test('says when the lead was exported, and that it has changed since', async () => {
  await renderStatus({state: 'changed', exportedAt: '2027-01-05T12:00:00.000Z'});
  expect(await screen.findByText(/Jan.+2027.+changed since/)).toBeOnTheScreen();
});

test('shows nothing for a lead that was never exported', async () => {
  await renderStatus({state: 'new', exportedAt: null});
  expect(screen.queryByText('Exported for the CRM')).toBeNull();
});

test('sends no request for a team without a CRM', async () => {
  const {http} = await renderStatus({}, null);
  expect(http.requests).toEqual([]);
});
