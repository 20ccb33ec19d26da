import {unzipSync} from 'fflate';
import {beforeEach, describe, expect, test} from 'vitest';
import {readPdfText} from '../exports/parsers.js';
import {requestAs} from '../support/api.js';
import {saveAttendees} from '../support/attendees.js';
import {completeExport, downloadExport, fetchExport} from '../support/exports.js';
import {createEvent, createTeam} from '../support/factories.js';
import {createOperation, pushOperations, saveLead} from '../support/leads.js';
import {queueMail} from '../support/mail.js';

const EMAIL = 'info@müller-bau.example';

let admin, event, lead, earlierLead;

beforeEach(async () => {
  const created = await createTeam();
  ({admin, event} = created);
  const earlierEvent = await createEvent(created.team, {name: 'Spring Fair', archived: true});
  earlierLead = await saveLead(admin, earlierEvent, {lastName: 'Early', email: EMAIL});
  lead = await saveLead(admin, event, {lastName: 'Late', email: EMAIL});
  await saveLead(admin, event, {lastName: 'Other', email: 'kim@müller-bau.example'});
});

async function searchLeads(email) {
  return (await requestAs(admin).post('/lead-search').send({email}).expect(200)).body.matches;
}

const eraseLead = ({id}) => requestAs(admin).post(`/leads/${id}/erasure`).expect(200);

describe('the search', () => {
  test.each([EMAIL, ' INFO@Müller-Bau.example', 'info@xn--mller-bau-q9a.example'])(
    'finds %j in all events',
    async email => {
      expect(await searchLeads(email)).toMatchObject([{lastName: 'Late'}, {lastName: 'Early'}]);
    },
  );

  test('finds a deleted lead', async () => {
    await pushOperations(admin, [createOperation('lead.delete', lead.id, {}, {version: 1})]);

    expect(await searchLeads(EMAIL)).toContainEqual(
      expect.objectContaining({id: lead.id, deleted: true}),
    );
  });

  test('finds a lead that was only mailed at the address', async () => {
    const mailed = await queueMail(admin, event, {toEmail: 'old@probe.example'});

    expect(await searchLeads('old@probe.example')).toMatchObject([{id: mailed.lead.id}]);
  });

  test('does not find an erased lead', async () => {
    await eraseLead(lead);

    expect(await searchLeads(EMAIL)).toMatchObject([{id: earlierLead.id}]);
  });
});

describe('the export of chosen leads', () => {
  function exportLeads(leads) {
    const body = {leadIds: leads.map(({id}) => id), language: 'en'};
    return completeExport(admin, requestAs(admin).post('/contact-exports').send(body));
  }

  test('holds the record of each, under its own event', async () => {
    const {body} = await downloadExport(await exportLeads([lead, earlierLead]));

    expect(Object.values(unzipSync(body)).map(readPdfText)).toEqual([
      expect.stringMatching(`Late.*${event.name}`),
      expect.stringMatching('Early.*Spring Fair'),
    ]);
  });

  test('is deleted when one of them is erased', async () => {
    const exportState = await exportLeads([lead, earlierLead]);

    await eraseLead(earlierLead);

    await fetchExport(admin, exportState).expect(404);
  });
});

describe('the export of a listed person', () => {
  let attendee;

  beforeEach(async () => {
    const person = {lastName: 'Berg', phone: '0431 5550', note: 'Wants a demo'};
    [attendee] = await saveAttendees(event, [person, {lastName: 'Lee'}]);
  });

  const requestExport = (member, attendeeIds = [attendee.id]) =>
    requestAs(member).post('/contact-exports').send({leadIds: [], attendeeIds, language: 'en'});
  const eraseAttendee = () =>
    requestAs(admin).delete(`/events/${event.id}/attendees/${attendee.id}`).expect(200);

  test('holds their entry, and needs no lead', async () => {
    const {body} = await downloadExport(await completeExport(admin, requestExport(admin)));

    expect(Object.values(unzipSync(body)).map(readPdfText)).toEqual([
      expect.stringMatching(`Berg.*0431 5550.*${event.name}.*Wants a demo`),
    ]);
  });

  test('is deleted when they are erased', async () => {
    const exportState = await completeExport(admin, requestExport(admin));

    await eraseAttendee();

    await fetchExport(admin, exportState).expect(404);
  });

  test('is refused after their erasure', async () => {
    await eraseAttendee();

    await requestExport(admin).expect(409);
  });

  test("is refused to another team's admin", async () => {
    await requestExport((await createTeam()).admin).expect(409);
  });

  test('is refused without anybody chosen', async () => {
    await requestExport(admin, []).expect(400);
  });
});
