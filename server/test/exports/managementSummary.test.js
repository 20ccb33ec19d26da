import {randomUUID} from 'node:crypto';
import {PERSON_FIELDS} from '@fairjot/domain';
import {describe, expect, test} from 'vitest';
import {PAGE} from '../../src/exports/pdf/createTheme.js';
import {writeManagementSummary} from '../../src/exports/pdf/writeManagementSummary.js';
import {Target} from '../../src/models/index.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createEvent, createTeam} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {countPdfImages, listPdfWordBoxes, readPdfText} from './parsers.js';
import {
  buildAnswer,
  buildLead,
  buildMail,
  buildNote,
  buildSignature,
  createImage,
  MEMBER,
  runWriter,
} from './reportFactories.js';

const CRITERIA = [{id: 'budget', name: 'Budget', weight: 1}];
const EVENT = {
  name: 'Industry Fair 2027',
  startDate: '2027-04-05',
  endDate: '2027-04-09',
  timeZone: 'Europe/Berlin',
  cost: null,
  currency: 'EUR',
};
const EARLIER_EVENT = {...EVENT, name: 'Fair 2026', startDate: '2026-04-05', endDate: '2026-04-09'};

const buildLeads = (length, attributes) => Array.from({length}, () => buildLead(attributes));
const buildRatedLead = stars =>
  buildLead({ratings: [{criterionId: 'budget', criterionName: 'Budget', stars}]});

function writeFile(leads, report) {
  const defaults = {event: EVENT, goal: null, earlier: null};
  return runWriter(writeManagementSummary, leads, {...defaults, ...report});
}

async function exportText(leads, report) {
  return readPdfText(await writeFile(leads, report));
}

describe('personal data', () => {
  test('holds no text of a lead', async () => {
    const lead = buildLead({
      ...buildRatedLead(5),
      ...Object.fromEntries([...PERSON_FIELDS, 'nextStep'].map(field => [field, 'Marker'])),
      answers: [buildAnswer('need', 'What do you need?', 'text', 'Marker')],
      notes: [buildNote({text: 'Marker'})],
      attachments: [{...buildSignature(), signerName: 'Marker'}],
      sentMails: [buildMail({toEmail: 'Marker', subject: 'Marker', body: 'Marker'})],
    });

    expect(await exportText([lead], {criteria: CRITERIA})).not.toContain('Marker');
  });

  test('holds no card or signature', async () => {
    const signature = buildSignature();
    const media = {card: await createImage(), [signature.id]: await createImage()};

    const file = await writeFile([buildLead({cardImageId: 'card', attachments: [signature]})], {
      media,
    });

    expect(countPdfImages(file)).toBe(0);
  });

  test.each([
    ['everyone', true],
    ['admins', false],
    ['nobody', false],
  ])('with figures per person for %s, names a member: %s', async (audience, isNamed) => {
    const team = {name: 'Acme', primaryColor: '#0F766E', memberFiguresAudience: audience};

    const text = await exportText([buildLead()], {team});

    expect(text.includes(MEMBER.displayName)).toBe(isNamed);
  });
});

describe('figures', () => {
  test("shows the progress to the team's target", async () => {
    expect(await exportText(buildLeads(3), {goal: 4})).toContain(
      '3 of 4 leads · 75% of the target',
    );
  });

  test('counts high scores and complete reports', async () => {
    const leads = [buildRatedLead(5), buildRatedLead(1), ...buildLeads(2)];

    const text = await exportText(leads, {criteria: CRITERIA});

    expect(text).toContain('1 Leads with a score of 75+ 50% Complete reports');
  });

  test.each([
    ['en', '€2,000 Cost per lead'],
    ['de', '2.000 € Kosten pro Lead'],
  ])('shows the cost per lead in the language %s', async (language, expectedText) => {
    const text = await exportText(buildLeads(2), {language, event: {...EVENT, cost: 4000}});

    expect(text).toContain(expectedText);
  });

  test("counts leads per hour in the event's time zone", async () => {
    const leads = buildLeads(2, {createdAt: '2027-04-05T12:30:00.000Z'});

    expect(await exportText(leads)).toContain('Leads per hour, all days 2 14:00');
  });

  test('charts the answers to a choice', async () => {
    const leads = buildLeads(2, {answers: [buildAnswer('demo', 'Demo wanted?', 'yesno', true)]});

    expect(await exportText(leads)).toContain('Demo wanted? (removed) Yes 2 No 0');
  });

  test('compares a running event with the same day of the earlier one', async () => {
    const earlierLeads = ['05', '06', '08'].map(day => ({
      createdAt: `2026-04-${day}T10:00:00Z`,
      ratings: [],
    }));
    const earlier = {event: EARLIER_EVENT, leads: earlierLeads};

    const text = await exportText(buildLeads(3), {earlier, createdAt: '2027-04-06T15:00:00.000Z'});

    expect(text).toContain('+50% vs. day 2 of Fair 2026');
  });

  test('keeps long names on the page', async () => {
    const name = 'Internationale Fachmesse für Verpackung '.repeat(3);
    const earlier = {event: {...EARLIER_EVENT, name}, leads: buildLeads(1)};

    const file = await writeFile(buildLeads(2), {event: {...EVENT, name}, earlier, goal: 10_000});

    expect(listPdfWordBoxes(file).filter(({right}) => right > PAGE.right + 1)).toEqual([]);
  });
});

describe('POST /exports', () => {
  test('writes the summary with the target and the earlier event', async () => {
    const {team, admin, event} = await createTeam();
    const earlierEvent = await createEvent(team, EARLIER_EVENT);
    await Target.create({id: randomUUID(), eventId: event.id, metric: 'leads', goal: 4});
    for (const leadEvent of [event, event, earlierEvent]) {
      await saveLead(admin, leadEvent);
    }

    const result = await completeExport(admin, requestExport(admin, event, {format: 'summary'}));

    const text = readPdfText((await downloadExport(result)).body);
    expect(result.fileName).toMatch(/^summary-industry-fair-2027-.*\.pdf$/);
    expect(text).toContain('2 of 4 leads');
    expect(text).toContain('All leads 2 1');
  });

  test('refuses a filter, which would distort the figures', async () => {
    const {admin, event} = await createTeam();

    const request = requestExport(admin, event, {format: 'summary', filter: 'favorites'});

    expect((await request.expect(400)).body.error.field).toBe('filter');
  });
});
