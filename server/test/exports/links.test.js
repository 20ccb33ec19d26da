import {beforeEach, describe, expect, test} from 'vitest';
import {Member} from '../../src/models/index.js';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, MINUTE_MS} from '../support/clock.js';
import {chooseCrm, saveCrmLead} from '../support/crm.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createMember, createTeam, PASSWORD} from '../support/factories.js';
import {createSmtpError} from '../support/mail.js';
import {markRestored} from '../support/restores.js';
import {smtpListener} from '../support/smtp.js';
import {findRowsContaining} from '../support/tables.js';
import {parseCsv} from './parsers.js';

let team, admin, event, lead;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  lead = await saveCrmLead(admin, event, 'Köhler');
});

function mailExport(options) {
  return completeExport(admin, requestExport(admin, event, {delivery: 'email', ...options}));
}

async function receiveLink(options) {
  await mailExport(options);
  return smtpListener.messages.at(-1).text.match(/\S+\/export-links\/\S+/)[0];
}

const downloadLink = url => requestPublicUrl(url, 'post').responseType('blob');

test("goes to the admin's own address", async () => {
  await mailExport();
  expect(smtpListener.messages.map(message => message.to.text)).toEqual([admin.email]);
});

test('downloads the file by a POST', async () => {
  const {body} = await downloadLink(await receiveLink()).expect(200);
  expect(parseCsv(body)[0]['Last name']).toBe('Köhler');
});

test('answers a GET with a form, and stays usable', async () => {
  const url = await receiveLink();
  const {text} = await requestPublicUrl(url).expect(200);
  expect(text).toContain('<form method="post">');
  await downloadLink(url).expect(200);
});

test('downloads once, also with concurrent requests', async () => {
  const url = await receiveLink();
  const responses = await Promise.all([downloadLink(url), downloadLink(url), downloadLink(url)]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 410, 410]);
});

test.each([
  [14, 200],
  [16, 410],
])('answers after %i minutes with %i', async (minuteCount, expectedStatus) => {
  const url = await receiveLink();
  advanceClock(minuteCount * MINUTE_MS);
  expect((await downloadLink(url)).status).toBe(expectedStatus);
});

test('is the only way to the file', async () => {
  expect(await mailExport()).toMatchObject({status: 'done', url: null});
});

test('is stored only as a hash', async () => {
  const token = (await receiveLink()).split('/').at(-1);
  expect(await findRowsContaining([token])).toEqual([]);
});

test('ends with the erasure of a lead in the file', async () => {
  const url = await receiveLink();
  await requestAs(admin).post(`/leads/${lead.id}/erasure`).expect(200);
  expect((await downloadLink(url)).status).toBe(410);
});

test('ends with a backup restore, since the backup does not know whether it was used', async () => {
  const url = await receiveLink();
  await markRestored(team, []);
  expect((await downloadLink(url)).status).toBe(410);
});

test('is refused for an unconfirmed address', async () => {
  await Member.update({isEmailConfirmed: false}, {where: {id: admin.id}});
  const {body} = await requestExport(admin, event, {delivery: 'email'}).expect(409);
  expect(body.error.code).toBe('EMAIL_UNCONFIRMED');
});

test('fails the export when the mail is refused', async () => {
  smtpListener.onRecipient = () => Promise.reject(createSmtpError(550));
  expect(await mailExport()).toMatchObject({status: 'failed', errorCode: 'EXPORT_MAIL_FAILED'});
});

test('marks the leads of a CRM export at the download, and not before', async () => {
  const readState = async () =>
    (await requestAs(admin).get(`/leads/${lead.id}/crm-status`)).body.state;
  await chooseCrm(admin);
  const url = await receiveLink({format: 'crm', scope: 'new'});
  expect(await readState()).toBe('new');
  await downloadLink(url).expect(200);
  await expect.poll(readState).toBe('unchanged');
});

describe.each([
  ['is demoted', api => api.patch(`/members/${admin.id}`).send({role: 'member'})],
  ['is removed', api => api.delete(`/members/${admin.id}`)],
  [
    'deletes the account',
    () => requestAs(admin).post('/account/deletion').send({password: PASSWORD, scope: 'account'}),
  ],
])('when the admin %s', (_name, sendRequest) => {
  async function endAdminRole() {
    const response = await sendRequest(requestAs(await createMember(team, {role: 'admin'})));
    expect(response.ok).toBe(true);
  }

  test('the link ends', async () => {
    const url = await receiveLink();
    await endAdminRole();
    expect((await downloadLink(url)).status).toBe(410);
  });

  test("the app's download URL ends", async () => {
    const finishedExport = await completeExport(admin, requestExport(admin, event));
    await endAdminRole();
    expect((await downloadExport(finishedExport)).status).toBe(404);
  });
});
