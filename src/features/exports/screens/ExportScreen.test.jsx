import {LIMITS} from '@fairjot/domain';
import {act, screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildSnapshot, CURRENT_EVENT} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {eventPulled} from '../../../sync/state/leadsSlice';
import {buildExport, listRequests, mockExportServer} from '../testing/mockExportServer';
import ExportScreen from './ExportScreen';

const OTHER_EVENT = {...CURRENT_EVENT, id: createUuid(), name: 'Spring Fair'};
const CRITERION = {id: createUuid(), name: 'Budget', weight: 1};

async function renderExportScreen(options) {
  const ratings = [{criterionId: CRITERION.id, criterionName: CRITERION.name, stars: 3}];
  const leads = [buildLead({favorite: true}), buildLead({ratings}), buildLead({ratings})];
  const result = await renderScreen(ExportScreen, {
    snapshot: buildSnapshot({events: [CURRENT_EVENT, OTHER_EVENT], criteria: [CRITERION]}),
    leads,
    ...options,
  });
  mockExportServer(result.http);
  return {...result, leads};
}

async function selectOtherEvent() {
  await pressControl(/^Event/);
  await pressControl(OTHER_EVENT.name, 'radio');
}

function addUnsentNote(session, lead) {
  const payload = {noteId: createUuid(), text: 'Call back'};
  return act(() => session.saveChanges([{op: 'note.add', leadId: lead.id, payload}]));
}

describe('lead count', () => {
  test('counts all leads at first', async () => {
    await renderExportScreen();
    expect(screen.getByRole('button', {name: 'Export 3 leads'})).toBeEnabled();
  });

  test('counts the favorites', async () => {
    await renderExportScreen();
    await pressControl('Favorites', 'tab');
    expect(screen.getByRole('button', {name: 'Export 1 lead'})).toBeEnabled();
  });

  test('counts the leads that reach the minimum score', async () => {
    await renderExportScreen();
    await pressControl('Min. score', 'tab');
    await pressControl('50+', 'radio');
    expect(screen.getByRole('button', {name: 'Export 2 leads'})).toBeEnabled();
  });

  test('disables the export when no lead matches', async () => {
    await renderExportScreen();
    await pressControl('Min. score', 'tab');
    expect(screen.getByText(/No lead matches this filter/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export leads'})).toBeDisabled();
  });

  test('pulls another event to count its leads', async () => {
    const {session} = await renderExportScreen();
    jest.spyOn(session, 'pullEvent').mockImplementation(async eventId => {
      await session.storeLeads([buildLead({eventId})]);
      session.store.dispatch(eventPulled(eventId));
      return true;
    });
    await selectOtherEvent();
    expect(await screen.findByRole('button', {name: 'Export 1 lead'})).toBeEnabled();
  });

  test("offers a retry when another event's leads do not load", async () => {
    const {session} = await renderExportScreen();
    jest.spyOn(session, 'pullEvent').mockResolvedValue(false);
    await selectOtherEvent();
    await pressControl(/leads didn’t load/);
    expect(session.pullEvent.mock.calls).toEqual([[OTHER_EVENT.id], [OTHER_EVENT.id]]);
  });

  test('refuses a PDF above the lead limit', async () => {
    await renderExportScreen({
      leads: Array.from({length: LIMITS.pdfExportLeads + 1}, () => buildLead()),
    });
    await pressControl('PDF', 'radio');
    expect(screen.getByText(/A PDF holds up to 2,000 leads/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export 2,001 leads'})).toBeDisabled();
  });
});

describe('exporting', () => {
  test('requests the chosen event, format and filter', async () => {
    const {http} = await renderExportScreen();
    await pressControl('vCard', 'radio');
    await pressControl('Favorites', 'tab');
    await pressControl('Export 1 lead');
    expect(listRequests(http, 'POST')[0].body).toMatchObject({
      eventId: CURRENT_EVENT.id,
      format: 'vcf',
      filter: 'favorites',
      language: 'en',
    });
  });

  test('closes after the share sheet', async () => {
    const {platform, getCurrentRoute} = await renderExportScreen();
    await pressControl('Export 3 leads');
    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
    expect(platform.share.shareFile).toHaveBeenCalledTimes(1);
  });

  test('shows the progress of a long export', async () => {
    const {http} = await renderExportScreen();
    http.respondTo('POST', '/exports', {data: buildExport({status: 'running', progress: 0.4})});
    await pressControl('Export 3 leads');
    const progressBar = await screen.findByRole('progressbar', {name: 'Creating the file'});
    expect(progressBar).toHaveAccessibilityValue({now: 40});
  });

  test('returns to the form on Cancel', async () => {
    const {http} = await renderExportScreen();
    http.respondTo('POST', '/exports', {data: buildExport({status: 'queued'})});
    await pressControl('Export 3 leads');
    await pressControl('Cancel');
    expect(screen.getByRole('button', {name: 'Export 3 leads'})).toBeEnabled();
  });

  test("names the server's reason for a failure and offers a retry", async () => {
    const {http} = await renderExportScreen();
    const data = buildExport({status: 'failed', errorCode: 'EXPORT_INTERRUPTED'});
    http.respondTo('POST', '/exports', {data});
    await pressControl('Export 3 leads');
    expect(await screen.findByText(/The server was interrupted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Try again'})).toBeEnabled();
  });

  test('is disabled offline', async () => {
    await renderExportScreen({isOnline: false});
    expect(screen.getByText(/Exporting needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Export 3 leads'})).toBeDisabled();
  });
});

describe('unsent changes', () => {
  test('names the leads whose changes could not be sent, and requests nothing', async () => {
    const {session, leads, http} = await renderExportScreen();
    await addUnsentNote(session, leads[0]);
    await pressControl('Export 3 leads');
    expect(await screen.findByText(/missing from the file: Alex Probe\./)).toBeOnTheScreen();
    expect(listRequests(http, 'POST')).toEqual([]);
  });

  test('exports without them on request', async () => {
    const {session, leads, platform} = await renderExportScreen();
    await addUnsentNote(session, leads[0]);
    await pressControl('Export 3 leads');
    await pressControl('Export without them');
    await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  });

  test("ignores another event's unsent changes", async () => {
    const otherLead = buildLead({eventId: OTHER_EVENT.id});
    const {session, platform} = await renderExportScreen({leads: [buildLead(), otherLead]});
    await addUnsentNote(session, otherLead);
    await pressControl('Export 1 lead');
    await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  });
});

describe('the summary for management', () => {
  async function chooseSummary() {
    await pressControl('PDF', 'radio');
    await pressControl('Summary', 'tab');
  }

  test('is requested for all leads, whatever filter was chosen', async () => {
    const {http} = await renderExportScreen();
    await pressControl('Favorites', 'tab');
    await chooseSummary();

    await pressControl('Export the summary');

    const request = http.requests.find(({method}) => method === 'POST');
    expect(request.body).toMatchObject({format: 'summary', filter: 'all'});
  });

  test('offers no filter', async () => {
    await renderExportScreen();

    await chooseSummary();

    expect(screen.queryByRole('tab', {name: 'Favorites'})).not.toBeOnTheScreen();
  });
});
