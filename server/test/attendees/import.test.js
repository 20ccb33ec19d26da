import {randomUUID} from 'node:crypto';
import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {beforeEach, describe, expect, test} from 'vitest';
import {writeAttendees} from '../../src/services/attendees/attendeeWriter.js';
import {requestAs} from '../support/api.js';
import {
  createCsv,
  createWorkbook,
  importFile,
  saveAttendees,
  sendFile,
} from '../support/attendees.js';
import {createTeam} from '../support/factories.js';
import {pullLeads, saveLead} from '../support/leads.js';
import {dumpRows, findRowsContaining} from '../support/tables.js';

const HEADER = 'Name,Company,Email,Barcode';
const FILE = createCsv(HEADER, 'Jana Berg,Acme,jana@acme.example,A1', 'Tom Lee,Nordwerk,,B2');
const JANA = {firstName: 'Jana', lastName: 'Berg', email: 'jana@acme.example', badgeCode: 'A1'};

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

const readSnapshot = async () => (await requestAs(admin).get('/team').expect(200)).body;
const sendPreview = (content, options) =>
  sendFile(admin, `/events/${event.id}/attendee-preview`, content, options);

describe('a preview', () => {
  test('counts new, updated and skipped rows, and the leads to complete', async () => {
    await saveAttendees(event, [JANA]);
    await saveLead(admin, event, {badgeCode: 'B2'});

    const {body} = await sendPreview(Buffer.concat([FILE, createCsv('', ',,,C3')])).expect(200);

    expect(body).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      completedLeadCount: 1,
      skips: [{code: 'NO_NAME', rowNumbers: [4]}],
    });
  });

  test('stores nothing', async () => {
    await saveLead(admin, event, {badgeCode: 'B2'});
    const rowsBefore = await dumpRows();

    await sendPreview(FILE).expect(200);

    expect(await dumpRows()).toEqual(rowsBefore);
  });

  test("follows the admin's mapping", async () => {
    const {body} = await sendPreview(FILE, {mapping: {company: 0}}).expect(200);

    expect(body.firstAttendees[0]).toEqual({id: expect.any(String), company: 'Jana Berg'});
  });

  test('refuses a mapping with an unknown field', async () => {
    const {body} = await sendPreview(FILE, {mapping: {id: 0}}).expect(400);

    expect(body.error.field).toBe('options');
  });

  test('names why a file cannot be read', async () => {
    const {body} = await sendPreview(createCsv(HEADER, '', '"Jana Berg,Acme')).expect(422);

    expect(body.error).toMatchObject({code: 'UNCLOSED_QUOTE', field: 'rows.3'});
  });

  test('refuses a file above the size limit', async () => {
    const {body} = await sendPreview(Buffer.alloc(ATTENDEE_LIMITS.fileBytes + 1)).expect(413);

    expect(body.error.code).toBe('FILE_TOO_LARGE');
  });

  test('refuses a small workbook whose cells would exhaust the memory', async () => {
    const files = unzipSync(await createWorkbook({List: [['Name']]}));
    const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    files['xl/worksheets/sheet1.xml'] = strToU8(
      `<worksheet><sheetData>${lastRow}</sheetData></worksheet>`,
    );

    const {body} = await sendPreview(Buffer.from(zipSync(files))).expect(422);

    expect(body.error.code).toBe('TOO_MANY_CELLS');
  });
});

describe('an import', () => {
  test('announces the list in the team snapshot', async () => {
    await importFile(admin, event, FILE);

    expect((await readSnapshot()).attendeeLists).toMatchObject([
      {eventId: event.id, attendeeCount: 2},
    ]);
  });

  test('creates no lead', async () => {
    await importFile(admin, event, FILE);

    expect((await pullLeads(admin, event)).leads).toEqual([]);
  });

  test('stores no value in plain text', async () => {
    const values = ['Zwiebelmann', 'zwiebel@acme.example', 'ticket7secret'];

    await importFile(admin, event, createCsv('Name,Email,Barcode', values.join()));

    const hexValues = values.map(value => Buffer.from(value).toString('hex'));
    expect(await findRowsContaining([...values, ...hexValues])).toEqual([]);
  });

  test('of the same file changes nothing', async () => {
    await saveLead(admin, event, {badgeCode: 'A1'});
    await importFile(admin, event, FILE);
    const rowsBefore = await dumpRows();

    const {skips} = await importFile(admin, event, FILE);

    expect(skips).toMatchObject([{code: 'UNCHANGED', rowCount: 2}]);
    expect(await dumpRows()).toEqual(rowsBefore);
  });

  test('that updates a person gives the list a new revision', async () => {
    await saveAttendees(event, [JANA]);
    const [{revision}] = (await readSnapshot()).attendeeLists;

    await importFile(admin, event, createCsv(HEADER, 'Jana Berg,Acme,,A1'));

    expect((await readSnapshot()).attendeeLists[0].revision).not.toBe(revision);
  });

  test('does not bring back a person who was erased while it ran', async () => {
    const [attendee] = await saveAttendees(event, [JANA]);
    const scope = {teamId: team.id, eventId: event.id, baseRevision: randomUUID()};

    await expect(writeAttendees(scope, [attendee])).rejects.toMatchObject({code: 'LIST_CHANGED'});
  });

  test('is downloaded in pages', async () => {
    const lines = Array.from({length: ATTENDEE_LIMITS.pageSize + 1}, (_, index) => `Firm ${index}`);
    await importFile(admin, event, createCsv('Company', ...lines));
    const pullPage = async cursor =>
      (await requestAs(admin).get(`/events/${event.id}/attendees`).query({cursor})).body;

    const firstPage = await pullPage();
    const lastPage = await pullPage(firstPage.nextCursor);

    const companies = [...firstPage.attendees, ...lastPage.attendees].map(({company}) => company);
    expect(companies.sort()).toEqual(lines.sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});
