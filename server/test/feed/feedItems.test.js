import {randomUUID} from 'node:crypto';
import {createConsentSnapshot, createDefaultPurpose, updateSentMail} from '@fairjot/domain';
import {beforeEach, describe, expect, test} from 'vitest';
import {Criterion, Question} from '../../src/models/index.js';
import {updateLead} from '../../src/services/leads/leadWriter.js';
import {hashAddress, recordOptOut} from '../../src/services/mail/optOuts.js';
import {requestAs} from '../support/api.js';
import {advanceClock, MINUTE_MS} from '../support/clock.js';
import {createMember, createTeam} from '../support/factories.js';
import {createPoller, createToken} from '../support/feed.js';
import {createMailOperation, createOperation, pushOperations, saveLead} from '../support/leads.js';

const EMAIL = 'alex@probe.example';

let team, admin, event, pollFeed;

const saveReviewedLead = (fields, member = admin) =>
  saveLead(member, event, {lastName: 'Probe', email: EMAIL, isReviewed: true, ...fields});
const push = (op, lead, payload) =>
  pushOperations(admin, [createOperation(op, lead.id, payload, {version: lead.version})]);
const pollItem = async () => (await pollFeed())[0];

beforeEach(async () => {
  ({team, admin, event} = await createTeam());
  pollFeed = createPoller((await createToken(admin)).secret);
});

describe('a lead', () => {
  test('names its event and its owner', async () => {
    await saveReviewedLead();

    expect(await pollItem()).toMatchObject({eventName: event.name, ownerEmail: admin.email});
  });

  test("hides a removed owner's address", async () => {
    const member = await createMember(team);
    await saveReviewedLead({}, member);
    await requestAs(admin).delete(`/members/${member.id}`).expect(200);

    expect((await pollItem()).ownerEmail).toBeNull();
  });

  test('has a uniform country and an E.164 phone', async () => {
    await saveReviewedLead({country: 'Deutschland', phone: '030 23125 100'});

    const expected = {country: 'Germany', countryCode: 'DE', phone: '+493023125100', mobile: null};
    expect(await pollItem()).toMatchObject(expected);
  });

  test('has the salutation, academic title and language', async () => {
    const fields = {salutation: 'ms', academicTitle: 'Dr.', language: 'de'};
    await saveReviewedLead(fields);

    expect(await pollItem()).toMatchObject(fields);
  });

  test("lacks the badge's code", async () => {
    await saveReviewedLead({badgeCode: 'TICKET-4711'});

    expect(JSON.stringify(await pollItem())).not.toContain('TICKET');
  });

  test('has its ratings and score', async () => {
    const lead = await saveReviewedLead();
    const {id} = await Criterion.create({teamId: team.id, order: 0, name: 'Need', weight: 1});

    await push('rating.set', lead, {criterionId: id, criterionName: 'Need', stars: 4});

    expect(await pollItem()).toMatchObject({score: 80, 'rating:Need': 4});
  });

  test('has a multiple choice as one text', async () => {
    const lead = await saveReviewedLead();
    const question = {questionId: randomUUID(), questionText: 'Products', questionType: 'multi'};

    await push('answer.set', lead, {...question, value: ['Pumps', 'Valves']});

    expect((await pollItem())['answer:Products']).toBe('Pumps; Valves');
  });

  test('keeps the answers to two questions of the same wording', async () => {
    const lead = await saveReviewedLead();
    for (const [order, value] of ['First', 'Second'].entries()) {
      const question = {eventId: event.id, order, text: 'Why?', type: 'text', options: []};
      const {id} = await Question.create({id: randomUUID(), required: false, ...question});
      const answer = {questionId: id, questionText: 'Why?', questionType: 'text', value};
      await push('answer.set', lead, answer);
    }

    expect(await pollItem()).toMatchObject({'answer:Why?': 'First', 'answer:Why? (2)': 'Second'});
  });
});

describe('consent', () => {
  const purposeId = randomUUID();
  const statusKey = `purpose:${purposeId}:status`;
  let lead;

  const optOut = async address => recordOptOut(team.id, await hashAddress(team.id, address));

  async function signLead({isDoubleOptIn = false} = {}) {
    const consentPurposes = [createDefaultPurpose(purposeId, 'email', team)];
    await team.update({consentPurposes, isDoubleOptIn});
    const {leads} = await push('attachment.add', lead, {
      attachmentId: randomUUID(),
      kind: 'signature',
      signerName: 'Alex Probe',
      ...createConsentSnapshot(team, 'en', [purposeId]),
    });
    [lead] = leads;
    return pollItem();
  }

  beforeEach(async () => {
    lead = await saveReviewedLead();
  });

  test('travels with the lead, per purpose', async () => {
    expect(await signLead()).toMatchObject({
      consentStatus: 'signed',
      [`purpose:${purposeId}:channel`]: 'email',
      [statusKey]: 'granted',
    });
  });

  test('leaves the item flat', async () => {
    const values = Object.values(await signLead());

    expect(values.filter(value => value !== null && typeof value === 'object')).toEqual([]);
  });

  test('a withdrawal is a change', async () => {
    await signLead();
    const signatureIds = [lead.attachments[0].id];

    await push('consent.withdraw', lead, {
      withdrawalId: randomUUID(),
      purposeIds: null,
      signatureIds,
    });

    expect(await pollItem()).toMatchObject({consentStatus: 'withdrawn', [statusKey]: 'withdrawn'});
  });

  test('a confirmation is a change', async () => {
    const mail = createMailOperation(lead.id);
    await pushOperations(admin, [mail]);
    const pendingItem = await signLead({isDoubleOptIn: true});
    const confirmedAt = new Date().toISOString();
    const confirmation = {optInSignatureId: lead.attachments[0].id, confirmedAt};

    await updateLead(team.id, lead.id, stored =>
      updateSentMail(stored, mail.payload.mailId, confirmation),
    );

    expect([pendingItem[statusKey], (await pollItem())[statusKey]]).toEqual(['pending', 'granted']);
  });

  test('an opt-out is a change of each lead with that address, and of no other', async () => {
    const secondLead = await saveReviewedLead({email: 'ALEX@probe.example'});
    await saveReviewedLead({email: 'other@probe.example'});
    await pollFeed();

    await optOut(EMAIL);

    const items = await pollFeed();
    expect(items.map(({id}) => id).sort()).toEqual([lead.id, secondLead.id].sort());
    expect(items.map(({consentStatus}) => consentStatus)).toEqual(['optedOut', 'optedOut']);
  });

  test('an opt-out is reported once', async () => {
    await optOut(EMAIL);
    await pollFeed();

    expect(await pollFeed()).toEqual([]);
  });

  test('an opt-out at an earlier address is a change', async () => {
    await pushOperations(admin, [createMailOperation(lead.id)]);
    await signLead();
    await push('lead.update', lead, {fields: {email: 'new@probe.example'}});
    await pollFeed();
    advanceClock(MINUTE_MS);

    await optOut(EMAIL);

    expect((await pollItem())[statusKey]).toBe('withdrawn');
  });

  test('a lead captured after an opt-out carries it', async () => {
    await optOut('early@probe.example');
    await pollFeed();

    await saveReviewedLead({email: 'early@probe.example'});

    expect((await pollItem()).optedOutAt).toEqual(expect.any(String));
  });
});
