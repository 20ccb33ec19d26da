import {beforeEach, describe, expect, test} from 'vitest';
import {recognizeNextCard} from '../../src/services/leads/cardRecognition.js';
import {requestAs} from '../support/api.js';
import {createCsv, importFile, pullAttendees, saveAttendees} from '../support/attendees.js';
import {createEvent, createTeam} from '../support/factories.js';
import {
  createOperation,
  createUpdate,
  pushMerge,
  pushOperations,
  reloadLead,
  saveLead,
} from '../support/leads.js';
import {scanCard} from '../support/media.js';

const FILE = createCsv(
  'Name,Company,Email,Barcode',
  'Jana Berg,Acme,jana@acme.example,A1',
  'Tom Lee,Nordwerk,,B2',
);
const JANA = {firstName: 'Jana', lastName: 'Berg', email: 'jana@acme.example', badgeCode: 'A1'};

let team, admin, event;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
});

const importOrganizerList = () => importFile(admin, event, FILE, {keepsAllRows: false});
const applyOperation = (op, lead) => pushOperations(admin, [createOperation(op, lead.id)]);
const getLastName = async lead => (await reloadLead(admin, lead)).lastName;

describe('after the fair, an import', () => {
  test('completes the lead with a listed code, and keeps what a member typed', async () => {
    const lead = await saveLead(admin, event, {
      badgeCode: 'https://fair.example/b/a1',
      company: 'Acme Nord',
    });

    await importOrganizerList();

    expect(await reloadLead(admin, lead)).toMatchObject({
      lastName: 'Berg',
      email: 'jana@acme.example',
      company: 'Acme Nord',
    });
  });

  test("leaves another event's lead alone", async () => {
    const lead = await saveLead(admin, await createEvent(team), {badgeCode: 'A1'});

    await importFile(admin, event, FILE);

    expect(await getLastName(lead)).toBe('');
  });

  test('completes a lead by the code that a merge left out', async () => {
    const lead = await saveLead(admin, event, {company: 'Acme', badgeCode: 'Z9'});
    await pushMerge(admin, lead, await saveLead(admin, event, {badgeCode: 'A1'}));

    await importOrganizerList();

    expect(await getLastName(lead)).toBe('Berg');
  });

  test('completes a deleted lead once it is restored', async () => {
    const lead = await saveLead(admin, event, {badgeCode: 'A1'});
    await applyOperation('lead.delete', lead);
    await importOrganizerList();

    await applyOperation('lead.restore', lead);

    expect(await getLastName(lead)).toBe('Berg');
  });

  test('does not count a deleted lead as completed', async () => {
    await applyOperation('lead.delete', await saveLead(admin, event, {badgeCode: 'A1'}));

    expect((await importOrganizerList()).completedLeadCount).toBe(0);
  });

  test('completes a lead that the removed list did not have', async () => {
    await saveAttendees(event, [{lastName: 'Lee', badgeCode: 'B2'}]);
    const lead = await saveLead(admin, event, {badgeCode: 'A1'});
    await requestAs(admin).delete(`/events/${event.id}/attendees`).expect(200);

    await importOrganizerList();

    expect(await getLastName(lead)).toBe('Berg');
  });

  test('keeps none of the other rows by default', async () => {
    await saveLead(admin, event, {badgeCode: 'A1'});

    const {skips} = await importOrganizerList();

    expect(skips).toMatchObject([{code: 'NO_LEAD', rowNumbers: [3]}]);
    expect(await pullAttendees(admin, event)).toMatchObject([JANA]);
  });

  test('causes no conflict with an edit that was made offline', async () => {
    const lead = await saveLead(admin, event, {badgeCode: 'A1'});
    await importOrganizerList();

    const edit = createOperation(
      'lead.update',
      lead.id,
      {fields: {lastName: 'Bergmann'}},
      {version: lead.version},
    );
    const {results, leads} = await pushOperations(admin, [edit]);

    expect([results[0].status, leads[0].lastName]).toEqual(['ok', 'Bergmann']);
  });
});

describe('a stored list completes a lead', () => {
  beforeEach(() => saveAttendees(event, [JANA]));

  test.each([
    ['badge code', {badgeCode: 'a1'}],
    ['address', {company: 'Acme', email: 'Jana@acme.example'}],
  ])('that syncs later with a listed %s', async (_name, fields) => {
    expect(await saveLead(admin, event, fields)).toMatchObject({lastName: 'Berg', version: 1});
  });

  test('that gets its code later', async () => {
    const lead = await saveLead(admin, event, {company: 'Acme'});

    await pushOperations(admin, [
      createOperation('lead.update', lead.id, {fields: {badgeCode: 'A1'}}),
    ]);

    expect(await getLastName(lead)).toBe('Berg');
  });

  test('only in its own event', async () => {
    expect((await saveLead(admin, await createEvent(team), {badgeCode: 'A1'})).lastName).toBe('');
  });
});

describe('a badge that was scanned offline is completed when its photo is read', () => {
  let scan;

  const readBadge = () =>
    recognizeNextCard(() => ({fields: {badgeCode: 'A1'}, uncertainFields: []}));

  beforeEach(async () => {
    await saveAttendees(event, [JANA]);
    scan = await scanCard(admin, event);
  });

  test('after the member has saved it', async () => {
    await pushOperations(admin, [createUpdate(scan, {isReviewed: true})]);

    await readBadge();

    expect(await getLastName(scan)).toBe('Berg');
  });

  test('on the lead that it was merged into', async () => {
    const survivor = await saveLead(admin, event, {company: 'Acme'});
    await pushMerge(admin, survivor, scan);

    await readBadge();

    expect(await getLastName(survivor)).toBe('Berg');
  });

  test('between a deletion and a restore', async () => {
    await applyOperation('lead.delete', scan);

    await readBadge();
    await applyOperation('lead.restore', scan);

    expect(await getLastName(scan)).toBe('Berg');
  });

  test('from the list that has replaced the earlier one', async () => {
    await requestAs(admin).delete(`/events/${event.id}/attendees`).expect(200);
    await saveAttendees(event, [{lastName: 'Olsen', badgeCode: 'A1'}]);

    await readBadge();

    expect(await getLastName(scan)).toBe('Olsen');
  });
});
