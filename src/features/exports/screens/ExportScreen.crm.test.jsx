import {screen, waitFor} from '@testing-library/react-native';
import {buildLead, CURRENT_EVENT, CURRENT_MEMBER} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {buildCrmSnapshot, buildScopePreview} from '../testing/crmFactories';
import {buildExport, EXPORT_ID, listRequests, mockExportServer} from '../testing/mockExportServer';
import ExportScreen from './ExportScreen';

const EARLIER_EXPORT = {
  id: 'earlier',
  preset: 'salesforce',
  leadCount: 7,
  deliveredAt: '2027-01-05T12:00:00.000Z',
};
const PREVIEW = {
  scopes: {
    new: buildScopePreview(5, {unreviewed: ['first', 'second'], duplicate: ['third']}),
    newAndChanged: buildScopePreview(8),
    all: buildScopePreview(12),
    repeat: buildScopePreview(7),
  },
  laterOptOutCount: 0,
  pendingExport: null,
  earlierExports: [EARLIER_EXPORT],
};
const DELIVERY_URL = `/crm-exports/${EXPORT_ID}/delivery`;

async function renderExportScreen({previewResponse = {data: PREVIEW}, ...options} = {}) {
  const http = mockHttp();
  mockExportServer(http);
  http.respondTo('POST', '/crm-preview', previewResponse);
  http.respondTo('PUT', '/crm-exports/', {status: 204});
  http.respondTo('DELETE', '/crm-exports/', {status: 204});
  return renderScreen(ExportScreen, {snapshot: buildCrmSnapshot(), http, ...options});
}

const findExportRequest = http => http.requests.find(({url}) => url === '/exports').body;
const listDeliveryMethods = http =>
  http.requests.filter(({url}) => url === DELIVERY_URL).map(({method}) => method);

describe('before the export', () => {
  test('asks a team without a CRM to choose one', async () => {
    const snapshot = buildCrmSnapshot({crmSettings: null});
    const {getCurrentRoute} = await renderExportScreen({snapshot});
    await pressControl('CRM', 'radio');
    await pressControl(/Choose your CRM/);
    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.CRM_COLUMNS,
      params: {eventId: CURRENT_EVENT.id},
    });
  });

  test('counts the new leads without those that are held back', async () => {
    await renderExportScreen();
    expect(await screen.findByRole('button', {name: 'Export 3 leads'})).toBeEnabled();
  });

  test('says beside the button how many are held back', async () => {
    await renderExportScreen();
    expect(await screen.findByText('2 leads are held back')).toBeOnTheScreen();
  });

  test('opens the leads of a notice', async () => {
    const {getCurrentRoute} = await renderExportScreen();
    await pressControl('2 unreviewed scans stay for the next export');
    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.FILTERED_LEADS,
      params: {filters: {leadIds: ['first', 'second']}, eventId: CURRENT_EVENT.id},
    });
  });

  test('warns of leads whose export a backup restore can have lost', async () => {
    const scopes = {...PREVIEW.scopes, new: buildScopePreview(5, {beforeRestore: ['first']})};
    await renderExportScreen({previewResponse: {data: {...PREVIEW, scopes}}});
    expect(await screen.findByText(/^1 lead may be in Salesforce already/)).toBeOnTheScreen();
  });

  test('is disabled when nothing is new', async () => {
    const data = {...PREVIEW, scopes: {...PREVIEW.scopes, new: buildScopePreview(0)}};
    await renderExportScreen({previewResponse: {data}});
    expect(await screen.findByText(/no leads to export/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export leads'})).toBeDisabled();
  });

  test('offers the changed leads when exported contacts have opted out', async () => {
    await renderExportScreen({previewResponse: {data: {...PREVIEW, laterOptOutCount: 2}}});
    await pressControl(/^2 contacts have opted out/);
    expect(screen.getByRole('radio', {name: /^New and changed/})).toBeChecked();
  });

  test('retries a failed preview', async () => {
    const previewResponse = buildErrorResponse(500, 'INTERNAL_ERROR');
    const {http} = await renderExportScreen({previewResponse});
    http.respondTo('POST', '/crm-preview', {data: PREVIEW});
    await pressControl(/couldn’t be checked/);
    expect(await screen.findByRole('button', {name: 'Export 3 leads'})).toBeEnabled();
  });
});

describe('the request', () => {
  test('names the chosen scope', async () => {
    const {http} = await renderExportScreen();
    await pressControl(/^New and changed/, 'radio');
    await pressControl('Export 8 leads');
    expect(findExportRequest(http)).toMatchObject({format: 'crm', scope: 'newAndChanged'});
  });

  test('names the export to repeat', async () => {
    const {http} = await renderExportScreen();
    await pressControl(/^Repeat/, 'radio');
    await pressControl(/^Jan 5|^5 Jan/, 'radio');
    await pressControl('Export 7 leads');
    expect(findExportRequest(http)).toMatchObject({scope: 'repeat', repeatedExportId: 'earlier'});
  });

  test('has no scope for another format', async () => {
    const {http} = await renderExportScreen({leads: [buildLead()]});
    await pressControl('Excel', 'radio');
    await pressControl('Export 1 lead');
    expect(findExportRequest(http)).not.toHaveProperty('scope');
  });
});

describe('the marks', () => {
  test('are set once the file is shared', async () => {
    const {http} = await renderExportScreen();
    await pressControl('Export 3 leads');
    await waitFor(() => expect(listDeliveryMethods(http)).toEqual(['PUT']));
  });

  test('are not set when the share sheet is dismissed', async () => {
    const {http, platform} = await renderExportScreen();
    platform.share.shareFile.mockResolvedValue(false);
    await pressControl('Export 3 leads');
    await waitFor(() => expect(listDeliveryMethods(http)).toEqual(['DELETE']));
    expect(await screen.findByRole('button', {name: 'Export 3 leads'})).toBeEnabled();
  });

  test.each([
    ['Mark as exported', 'PUT'],
    ['Not sent', 'DELETE'],
  ])(
    'follow the answer "%s" when the system reports no outcome',
    async (answer, expectedMethod) => {
      const {http, platform} = await renderExportScreen();
      platform.share.shareFile.mockResolvedValue(null);
      await pressControl('Export 3 leads');
      await pressControl(answer);
      expect(listDeliveryMethods(http)).toEqual([expectedMethod]);
    },
  );

  test('can be retried without a second file', async () => {
    const {http, platform, getCurrentRoute} = await renderExportScreen();
    http.respondTo('PUT', '/crm-exports/', buildErrorResponse(500, 'INTERNAL_ERROR'));
    await pressControl('Export 3 leads');
    await screen.findByText(/The file was shared/);
    http.respondTo('PUT', '/crm-exports/', {status: 204});
    await pressControl('Mark as exported');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(platform.share.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe('a pending export', () => {
  const pendingExport = {
    id: EXPORT_ID,
    memberId: CURRENT_MEMBER.id,
    downloadedAt: '2027-01-06T12:00:00.000Z',
    leadCount: 3,
  };
  const previewResponse = {data: {...PREVIEW, pendingExport}};

  test('replaces the export button with a question', async () => {
    await renderExportScreen({previewResponse});
    await screen.findByText(/^Your file with 3 leads/);
    expect(screen.queryByRole('button', {name: 'Export 3 leads'})).not.toBeOnTheScreen();
  });

  test('names the colleague who downloaded it', async () => {
    const colleague = {...CURRENT_MEMBER, id: 'colleague', displayName: 'Sam Probe'};
    const data = {...PREVIEW, pendingExport: {...pendingExport, memberId: colleague.id}};
    const snapshot = buildCrmSnapshot({members: [CURRENT_MEMBER, colleague]});
    await renderExportScreen({previewResponse: {data}, snapshot});
    expect(await screen.findByText(/that Sam Probe downloaded/)).toBeOnTheScreen();
  });

  test.each([
    ['Mark as exported', 'PUT'],
    ['Not sent', 'DELETE'],
  ])('is resolved by the answer "%s"', async (answer, expectedMethod) => {
    const {http} = await renderExportScreen({previewResponse});
    await screen.findByRole('button', {name: answer});
    http.respondTo('POST', '/crm-preview', {data: PREVIEW});
    await pressControl(answer);
    await screen.findByRole('button', {name: 'Export 3 leads'});
    expect(listDeliveryMethods(http)).toEqual([expectedMethod]);
  });
});

describe('a mailed link', () => {
  test('leaves the file and its marks to the server', async () => {
    const {http, getCurrentRoute} = await renderExportScreen();
    http.respondTo('POST', '/exports', {data: buildExport({url: null})});
    await pressControl('Email me a link', 'switch');
    await pressControl('Email me the link (3 leads)');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(findExportRequest(http).delivery).toBe('email');
    expect([...listRequests(http, 'DELETE'), ...listRequests(http, 'PUT')]).toEqual([]);
  });

  test('leads to the confirmation of an unconfirmed address', async () => {
    const snapshot = buildCrmSnapshot({members: [{...CURRENT_MEMBER, isEmailConfirmed: false}]});
    const {getCurrentRoute} = await renderExportScreen({snapshot});
    await pressControl(/Email me a link/);
    expect(getCurrentRoute().name).toBe(ROUTES.ACCOUNT_EMAIL);
  });
});
