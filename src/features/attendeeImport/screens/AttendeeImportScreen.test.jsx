import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {buildSnapshot} from '../../../app/testing/factories';
import {buildErrorResponse, mockHttp} from '../../../app/testing/mockHttp';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import AttendeeImportScreen from './AttendeeImportScreen';

const snapshot = buildSnapshot();
const [event] = snapshot.events;
const PREVIEW_URL = `/events/${event.id}/attendee-preview`;
const LIST_URL = `/events/${event.id}/attendees`;

function buildReport(attributes) {
  return {
    sheetName: null,
    sheetNames: [],
    columns: [
      {index: 0, name: 'Name', samples: ['Jana Berg']},
      {index: 1, name: 'Ref', samples: ['A1']},
    ],
    mapping: {fullName: 0},
    firstAttendees: [{id: 'jana', firstName: 'Jana', lastName: 'Berg'}],
    createdCount: 12,
    updatedCount: 3,
    completedLeadCount: 0,
    skips: [{code: 'NO_NAME', field: null, example: null, rowCount: 2, rowNumbers: [4, 9]}],
    warnings: [],
    ...attributes,
  };
}

async function openPreview({
  response = {data: buildReport()},
  keepsAllRows = true,
  sizeBytes = 90,
} = {}) {
  const http = mockHttp();
  http.respondTo('POST', PREVIEW_URL, response);
  const platform = createFakePlatform();
  const file = {...(await platform.pickers.pickTable()), sizeBytes};
  const params = {eventId: event.id, file, keepsAllRows};
  const context = await renderScreen(AttendeeImportScreen, {http, platform, snapshot, params});
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return {...context, file};
}

function getLastOptions(http, url) {
  return JSON.parse(http.requests.findLast(request => request.url === url).body.get('options'));
}

test('shows the counts, and the rows behind each reason', async () => {
  await openPreview();

  ['New: 12', 'Updated: 3', 'Skipped: 2'].forEach(label =>
    expect(screen.getByLabelText(label)).toBeOnTheScreen(),
  );
  expect(screen.getByText('Rows 4, 9')).toBeOnTheScreen();
});

test('imports with the mapping that the admin chose', async () => {
  const {http} = await openPreview();
  http.respondTo('POST', LIST_URL, {data: buildReport()});
  await pressControl('Ref: Not used');
  await pressControl('Badge code', 'radio');

  await pressControl('Import');

  expect(await screen.findByText('15 people imported')).toBeOnTheScreen();
  expect(getLastOptions(http, LIST_URL)).toEqual({
    keepsAllRows: true,
    mapping: {fullName: 0, badgeCode: 1},
  });
});

test('previews another sheet with its automatic mapping', async () => {
  const data = buildReport({sheetName: 'Day 1', sheetNames: ['Day 1', 'Day 2']});
  const {http} = await openPreview({response: {data}});

  await pressControl('Sheet: Day 1');
  await pressControl('Day 2', 'radio');

  expect(getLastOptions(http, PREVIEW_URL)).toEqual({keepsAllRows: true, sheetName: 'Day 2'});
});

test("keeps the organizer's other rows on request", async () => {
  const {http} = await openPreview({keepsAllRows: false});

  await pressControl('Keep the other rows too', 'switch');

  expect(getLastOptions(http, PREVIEW_URL)).toEqual({keepsAllRows: true});
});

test("asks for the organizer's badge column", async () => {
  await openPreview({keepsAllRows: false});

  expect(screen.getByText('Choose below which column holds the badge code.')).toBeOnTheScreen();
});

test('offers no import that would change nothing', async () => {
  await openPreview({response: {data: buildReport({createdCount: 0, updatedCount: 0})}});

  expect(screen.getByRole('button', {name: 'Nothing to import'})).toBeDisabled();
});

test('names why a file cannot be read', async () => {
  await openPreview({response: buildErrorResponse(422, 'LEGACY_WORKBOOK')});

  expect(screen.getByText(/old \.xls file/)).toBeOnTheScreen();
});

test('names the row of an unclosed quotation mark', async () => {
  await openPreview({response: buildErrorResponse(422, 'UNCLOSED_QUOTE', 'rows.17')});

  expect(screen.getByText(/in row 17 and is never closed/)).toBeOnTheScreen();
});

test('refuses an oversized file without uploading it', async () => {
  const {http} = await openPreview({sizeBytes: ATTENDEE_LIMITS.fileBytes + 1});

  expect(await screen.findByText(/larger than 24 MB/)).toBeOnTheScreen();
  expect(http.requests.map(request => request.url)).not.toContain(PREVIEW_URL);
});

test('loads a failed preview again', async () => {
  const {http} = await openPreview({response: buildErrorResponse(500, 'INTERNAL_ERROR')});
  http.respondTo('POST', PREVIEW_URL, {data: buildReport()});

  await pressControl('Try again');

  expect(await screen.findByLabelText('New: 12')).toBeOnTheScreen();
});

test('stays open after a failed import', async () => {
  const {http} = await openPreview();
  http.respondTo('POST', LIST_URL, buildErrorResponse(409, 'LIST_CHANGED'));

  await pressControl('Import');

  expect(await screen.findByText(/nothing was imported/)).toBeOnTheScreen();
});

test("deletes the file's copy when the admin leaves", async () => {
  const {platform, file} = await openPreview();
  const deleteFile = jest.spyOn(platform.files, 'deleteTemporaryFile');

  await pressControl('Back');

  await waitFor(() => expect(deleteFile).toHaveBeenCalledWith(file.uri));
});
