import {randomUUID} from 'node:crypto';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {requestAs, requestPublicUrl} from '../support/api.js';
import {advanceClock, DAY_MS} from '../support/clock.js';
import {createEmail, createTeam} from '../support/factories.js';
import {createSmtpError, findLink, runMailJobs, runMailRetries} from '../support/mail.js';
import {markRestored} from '../support/restores.js';
import {smtpListener} from '../support/smtp.js';

let team, admin, id, email;

beforeEach(async () => {
  ({team, admin} = await createTeam());
  id = randomUUID();
  email = createEmail();
});

// A queued invitation would otherwise arrive during the next test.
afterEach(runMailJobs);

function saveRecipient(attributes, recipientId = id) {
  const body = {name: 'Kim Vertrieb', email, ...attributes};
  return requestAs(admin).put(`/recipients/${recipientId}`).send(body);
}

async function inviteRecipient(attributes) {
  await saveRecipient(attributes).expect(200);
  await runMailJobs();
  return findLink(smtpListener.messages.at(-1), 'invitations');
}

async function getStatus() {
  const {body} = await requestAs(admin).get('/team').expect(200);
  return body.recipients[0].status;
}

describe('listing a recipient', () => {
  test('normalizes the address as typed', async () => {
    const {body} = await saveRecipient({email: ` ${email.toUpperCase()} `}).expect(200);

    expect(body.recipients).toEqual([{id, name: 'Kim Vertrieb', email, status: 'invited'}]);
  });

  test('sends one invitation for a repeated request', async () => {
    await inviteRecipient();
    await inviteRecipient();

    expect(smtpListener.messages.map(message => message.to.text)).toEqual([email]);
  });

  test('refuses an address that is already listed', async () => {
    await saveRecipient().expect(200);

    const {body} = await saveRecipient({}, randomUUID()).expect(409);

    expect(body.error).toMatchObject({code: 'RECIPIENT_EXISTS', field: 'email'});
  });

  test('refuses another address for a listed recipient', async () => {
    await saveRecipient().expect(200);

    await saveRecipient({email: createEmail()}).expect(409);
  });

  test('is refused over the mail limit', async () => {
    await team.update({dailyMailLimit: 1});
    await saveRecipient().expect(200);

    const {body} = await saveRecipient({email: createEmail()}, randomUUID()).expect(409);

    expect(body.error.code).toBe('DAILY_LIMIT_REACHED');
  });

  test('limits the invitations to one address', async () => {
    await saveRecipient().expect(200);
    for (let count = 1; count < 5; count++) {
      await requestAs(admin).post(`/recipients/${id}/invitation`).expect(200);
    }

    await requestAs(admin).post(`/recipients/${id}/invitation`).expect(429);
  });

  test('marks an address that SMTP refuses', async () => {
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(550));
    await saveRecipient().expect(200);

    await runMailJobs();

    expect(await getStatus()).toBe('undeliverable');
  });

  test('retries the invitation after a temporary failure', async () => {
    smtpListener.onRecipient = () => Promise.reject(createSmtpError(451));
    await saveRecipient().expect(200);
    await runMailJobs();
    smtpListener.reset();

    await runMailRetries();

    expect(smtpListener.messages).toHaveLength(1);
  });
});

describe('renaming a recipient', () => {
  const renameRecipient = () => requestAs(admin).patch(`/recipients/${id}`).send({name: ' Kim '});

  test('changes only the name', async () => {
    await saveRecipient().expect(200);

    const {body} = await renameRecipient().expect(200);

    expect(body.recipients).toEqual([{id, name: 'Kim', email, status: 'invited'}]);
  });

  test('is refused after the removal', async () => {
    await saveRecipient().expect(200);
    await requestAs(admin).delete(`/recipients/${id}`).expect(200);

    await renameRecipient().expect(404);
  });
});

describe('after a backup restore', () => {
  let url, etag;

  beforeEach(async () => {
    url = await inviteRecipient();
    await requestPublicUrl(url, 'post').expect(200);
    ({etag} = (await requestAs(admin).get('/team')).headers);
    await markRestored(team, [admin]);
  });

  test("a device's cached team snapshot is outdated", async () => {
    await requestAs(admin).get('/team').set('If-None-Match', etag).expect(200);
  });

  test('an earlier invitation link confirms nothing', async () => {
    await requestPublicUrl(url, 'post').expect(410);

    expect(await getStatus()).toBe('paused');
  });

  test("an admin's new invitation can be confirmed", async () => {
    await requestAs(admin).post(`/recipients/${id}/invitation`).expect(200);
    await runMailJobs();

    await requestPublicUrl(findLink(smtpListener.messages.at(-1), 'invitations'), 'post');

    expect(await getStatus()).toBe('confirmed');
  });
});

describe('an invitation link', () => {
  test('confirms nothing on a GET', async () => {
    const {text} = await requestPublicUrl(await inviteRecipient()).expect(200);

    expect(text).toContain('<form method="post">');
    expect(await getStatus()).toBe('invited');
  });

  test('confirms the address on a POST', async () => {
    await requestPublicUrl(await inviteRecipient(), 'post').expect(200);

    expect(await getStatus()).toBe('confirmed');
  });

  test('expires after 14 days', async () => {
    const url = await inviteRecipient();
    advanceClock(14.1 * DAY_MS);

    await requestPublicUrl(url, 'post').expect(410);
  });

  test('does not confirm another address under the same id', async () => {
    const url = await inviteRecipient();
    await requestAs(admin).delete(`/recipients/${id}`).expect(200);
    await inviteRecipient({email: createEmail()});

    await requestPublicUrl(url, 'post').expect(410);

    expect(await getStatus()).toBe('invited');
  });

  test('stays confirmed when an admin invites again', async () => {
    await requestPublicUrl(await inviteRecipient(), 'post').expect(200);

    await requestAs(admin).post(`/recipients/${id}/invitation`).expect(200);

    expect(await getStatus()).toBe('confirmed');
  });
});
