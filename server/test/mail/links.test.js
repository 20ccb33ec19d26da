import {beforeEach, describe, expect, test} from 'vitest';
import {createOptOutLink} from '../../src/services/mail/mailLinks.js';
import {createOptOutLookup} from '../../src/services/mail/optOuts.js';
import {deleteUnreferencedMedia} from '../../src/services/media/mediaCleanup.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, DAY_MS} from '../support/clock.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createTeam} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {
  createDocument,
  findLink,
  queueMail,
  runMailJobs,
  sendMail,
  setLogo,
} from '../support/mail.js';
import {PDF} from '../support/media.js';
import {smtpListener} from '../support/smtp.js';
import {findRowsContaining} from '../support/tables.js';

const ADDRESS = 'alex@müller-bau.example';

let team, admin, event, lead, materialId, message, documentUrl, optOutUrl;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  materialId = await createDocument(admin, 'Übersicht 2026/27');
  ({lead} = await queueMail(admin, event, {toEmail: ADDRESS, materialIds: [materialId]}));
  await runMailJobs();
  [message] = smtpListener.messages;
  documentUrl = findLink(message, 'documents');
  optOutUrl = findLink(message, 'opt-out');
});

async function isOptedOut(member, email) {
  const {body} = await requestAs(member).get('/team').expect(200);
  return createOptOutLookup(body.optOuts)(email) !== null;
}

describe('a document link', () => {
  test('opens a page that names the document', async () => {
    const {text} = await requestPublicUrl(documentUrl).expect(200).expect('Content-Type', /html/);

    expect(text).toMatch(/<h1>Übersicht 2026.*PDF · 1 kB/s);
  });

  test('downloads the document under its title', async () => {
    const {body, headers} = await requestPublicUrl(`${documentUrl}/file`).expect(200);

    expect(body).toEqual(PDF);
    expect(decodeURIComponent(headers['content-disposition'])).toContain('bersicht 2026-27.pdf');
  });

  test('works on day 30', async () => {
    advanceClock(29.9 * DAY_MS);

    await requestPublicUrl(`${documentUrl}/file`).expect(200);
  });

  test.each(['', '/file'])('says that it has expired on day 31', async path => {
    advanceClock(30.1 * DAY_MS);

    const {text} = await requestPublicUrl(documentUrl + path).expect(410);

    expect(text).toContain('This link has expired');
  });

  test("shows the team's brand after it has expired", async () => {
    await setLogo(admin);
    advanceClock(30.1 * DAY_MS);

    const {text} = await requestPublicUrl(documentUrl).expect(410);

    expect(text).toContain(team.primaryColor);
    expect(text).toMatch(/<img src="data:image\/png[^>]*alt="Acme"/);
  });

  test('works after its material was removed', async () => {
    await requestAs(admin).delete(`/materials/${materialId}`).expect(200);
    await deleteUnreferencedMedia();

    await requestPublicUrl(`${documentUrl}/file`).expect(200);
  });

  test('says that it does not work when it was cut off', async () => {
    const {text} = await requestPublicUrl(documentUrl.slice(0, -10)).expect(404);

    expect(text).toContain('This link does not work');
  });

  test('is not accepted as an opt-out link', async () => {
    await requestPublicUrl(documentUrl.replace('/documents/', '/opt-out/'), 'post').expect(404);
  });

  test("is not accepted with another team's id", async () => {
    const {team: otherTeam} = await createTeam();

    await requestPublicUrl(documentUrl.replace(team.id, otherTeam.id)).expect(404);
  });
});

test('a mail scanner that opens every link breaks none and opts nobody out', async () => {
  for (const url of [documentUrl, `${documentUrl}/file`, optOutUrl]) {
    await requestPublicUrl(url, 'head').expect(200);
    await requestPublicUrl(url).expect(200);
  }

  await requestPublicUrl(`${documentUrl}/file`).expect(200);
  expect(await isOptedOut(admin, ADDRESS)).toBe(false);
});

test.each([
  ['de-AT,de;q=0.9', 'en', 'Keine E-Mails mehr?'],
  ['en-GB', 'de', 'No more emails?'],
  ['fr', 'de', 'Keine E-Mails mehr?'],
])(
  'a link without a language, for a browser in %s and a team in %s, says "%s"',
  async (accepted, language, title) => {
    await team.update({language});
    const url = await createOptOutLink(team.id, 'hash');

    const {text} = await requestPublicUrl(url).set('Accept-Language', accepted);

    expect(text).toContain(title);
  },
);

test.each([
  ['documents', 0, 'PDF herunterladen'],
  ['documents', 31, 'Dieser Link ist abgelaufen'],
  ['opt-out', 0, 'Keine E-Mails mehr?'],
])("the %s page follows the mail's language on day %i", async (purpose, dayCount, expectedText) => {
  const germanMessage = await sendMail(admin, event, {language: 'de', materialIds: [materialId]});
  advanceClock(dayCount * DAY_MS);

  const {text} = await requestPublicUrl(findLink(germanMessage, purpose)).set(
    'Accept-Language',
    'en',
  );

  expect(text).toContain(expectedText);
});

test('a page shows markup in the team name literally', async () => {
  await team.update({name: '<i>Acme</i>'});

  expect((await requestPublicUrl(optOutUrl)).text).not.toContain('<i>');
});

test('the mail offers one-click unsubscription', () => {
  const headerLines = message.headerLines.map(({line}) => line.replace(/\s+/g, ' '));

  expect(headerLines).toContain(`List-Unsubscribe: <${optOutUrl}>`);
  expect(headerLines).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
});

test('no link holds the address', () => {
  const parts = [documentUrl, optOutUrl].flatMap(url => url.split(/[./]/));

  const decodedParts = parts.map(part => Buffer.from(part, 'base64url').toString());
  expect([...parts, ...decodedParts].join(' ')).not.toContain('alex@');
});

test("an opt-out outdates the devices' team snapshot", async () => {
  const {headers} = await requestAs(admin).get('/team');

  await requestPublicUrl(optOutUrl, 'post').expect(200);

  await requestAs(admin).get('/team').set('If-None-Match', headers.etag).expect(200);
});

describe('after a one-click opt-out', () => {
  beforeEach(async () => {
    await requestPublicUrl(optOutUrl, 'post').send('List-Unsubscribe=One-Click').expect(200);
    smtpListener.reset();
  });

  test.each([ADDRESS, 'ALEX@Müller-Bau.example', 'alex@xn--mller-bau-q9a.example'])(
    'the team cannot mail %s',
    async toEmail => {
      const {getMail} = await queueMail(admin, event, {toEmail});

      await runMailJobs();

      expect(await getMail()).toMatchObject({status: 'failed', error: 'OPTED_OUT'});
      expect(smtpListener.messages).toEqual([]);
    },
  );

  test('another team can mail the address', async () => {
    const other = await createTeam();

    expect(await sendMail(other.admin, other.event, {toEmail: ADDRESS})).toBeDefined();
  });

  test('an export marks a lead that is captured with the address afterwards', async () => {
    await saveLead(admin, event, {lastName: 'Later', email: ADDRESS.toUpperCase()});

    const exportState = await completeExport(admin, requestExport(admin, event, {format: 'vcf'}));

    expect(String((await downloadExport(exportState)).body)).toContain('CATEGORIES:Unsubscribed');
  });

  test("the team's snapshot does not hold the address", async () => {
    expect((await requestAs(admin).get('/team')).text).not.toContain('alex@');
  });

  test('the link says so', async () => {
    expect((await requestPublicUrl(optOutUrl)).text).toContain('You are unsubscribed');
  });

  test('a second request succeeds', async () => {
    await requestPublicUrl(optOutUrl, 'post').expect(200);
  });

  test('the opt-out outlives the erasure of the lead', async () => {
    await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);

    expect(await isOptedOut(admin, ADDRESS)).toBe(true);
  });

  test('no row holds the address', async () => {
    expect(await findRowsContaining(['alex@', 'ller-bau'])).toEqual([]);
  });
});
