import {beforeEach, expect, test} from 'vitest';
import {parseVCards} from '../exports/parsers.js';
import {requestAs} from '../support/api.js';
import {createMember, createTeam} from '../support/factories.js';
import {queueMail, runMailJobs, sendMail} from '../support/mail.js';
import {smtpListener} from '../support/smtp.js';

const PROFILE = {displayName: 'Jörg Muster', position: 'Sales', phone: '+49 30 1234567'};

let team, admin, event, member;

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  member = await createMember(team);
  await requestAs(member).patch('/account').send(PROFILE).expect(200);
});

const findMember = ({body}) => body.members.find(({id}) => id === member.id);
const patchProfile = values =>
  requestAs(member)
    .patch('/account')
    .send({...PROFILE, ...values});

test('normalizes the phone number', async () => {
  const response = await patchProfile({phone: '+49 (0)30 7654321'});

  expect(findMember(response)).toMatchObject({position: 'Sales', phone: '+49 30 7654321'});
});

test('clears the position and the phone', async () => {
  const response = await patchProfile({position: '', phone: ''});

  expect(findMember(response)).toMatchObject({position: '', phone: ''});
});

test('rejects a phone that is no number', async () => {
  const {body} = await patchProfile({phone: 'ask me'}).expect(400);

  expect(body.error.field).toBe('phone');
});

test("hides a removed member's phone", async () => {
  expect(findMember(await requestAs(admin).delete(`/members/${member.id}`)).phone).toBe('');
});

test("attaches the sender's vCard to a mail that asks for it", async () => {
  const {attachments} = await sendMail(member, event, {hasSenderCard: true});

  expect(attachments).toMatchObject([{filename: 'Jörg Muster.vcf', contentType: 'text/vcard'}]);
  const [vCard] = parseVCards(attachments[0].content);
  const values = ['fn', 'title', 'tel'].map(name => vCard.getFirstPropertyValue(name));
  expect(values).toEqual(Object.values(PROFILE));
});

test('attaches no vCard to any other mail', async () => {
  expect((await sendMail(member, event)).attachments).toEqual([]);
});

test('attaches no vCard once the sender has been removed', async () => {
  await queueMail(member, event, {hasSenderCard: true});
  await requestAs(admin).delete(`/members/${member.id}`).expect(200);

  await runMailJobs();

  expect(smtpListener.messages.at(-1).attachments).toEqual([]);
});
