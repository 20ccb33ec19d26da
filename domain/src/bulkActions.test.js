import {planAssignments, planForwards, planMails} from './bulkActions.js';
import {buildLead} from './testing/factories.js';

const RECIPIENT = {email: 'kim@probe.example'};
const TEMPLATE = {id: 'thanks', language: 'en'};
const EMAIL = 'alex@probe.example';
const NO_CONSENT = {status: 'none', purposes: []};

const buildForwardedLead = status =>
  buildLead({lastName: 'Probe', forwards: [{toEmail: RECIPIENT.email, status}]});
const buildReviewedLead = fields => buildLead({email: EMAIL, isReviewed: true, ...fields});
const buildConsent = (...statuses) => ({
  status: 'signed',
  purposes: statuses.map(status => ({channel: 'email', status})),
});

function planTemplate(leads, {consent = NO_CONSENT, languages = ['en', 'de']} = {}) {
  const templates = languages.map(language => ({language}));
  return planMails(leads, TEMPLATE, {templates, getConsent: () => consent});
}

describe('planForwards', () => {
  test('leaves out a lead without a name', () => {
    const lead = buildLead({lastName: '', company: '', badgeCode: '4711'});
    expect(planForwards([lead], RECIPIENT).skippedCounts).toEqual({unnamed: 1});
  });

  test('repeats only the failed forwards of several leads', () => {
    const leads = ['sent', 'queued', 'failed'].map(buildForwardedLead);
    expect(planForwards(leads, RECIPIENT)).toEqual({
      includedLeads: [leads[2]],
      skippedCounts: {forwarded: 2},
    });
  });

  test('repeats the forward of a single lead', () => {
    expect(planForwards([buildForwardedLead('sent')], RECIPIENT).includedLeads).toHaveLength(1);
  });
});

test('planAssignments leaves a completed follow-up as it is', () => {
  const lead = buildLead({nextStep: 'Call', isFollowUpDone: true});
  expect(planAssignments([lead]).skippedCounts).toEqual({done: 1});
});

describe('planMails', () => {
  test.each([
    ['noEmail', {email: ''}],
    ['unreviewed', {isReviewed: false}],
    ['otherLanguage', {language: 'de'}],
    ['mailed', {sentMails: [{templateId: TEMPLATE.id, toEmail: EMAIL, status: 'sent'}]}],
  ])('leaves out a lead with the reason %s', (reason, fields) => {
    expect(planTemplate([buildReviewedLead(fields)]).skippedCounts).toEqual({[reason]: 1});
  });

  test('includes a lead in a language without a template', () => {
    const lead = buildReviewedLead({language: 'de'});
    expect(planTemplate([lead], {languages: ['en']}).includedLeads).toEqual([lead]);
  });

  test('leaves out the duplicate of a lead that has objected', () => {
    const leads = [buildReviewedLead(), buildReviewedLead()];
    const getConsent = lead => (lead === leads[0] ? buildConsent('withdrawn') : NO_CONSENT);
    const {skippedCounts} = planMails(leads, TEMPLATE, {templates: [], getConsent});
    expect(skippedCounts).toEqual({objected: 2});
  });

  test('mails an address once', () => {
    const leads = [buildReviewedLead(), buildReviewedLead({email: EMAIL.toUpperCase()})];
    expect(planTemplate(leads).skippedCounts).toEqual({sameAddress: 1});
  });

  test.each([
    [{status: 'optedOut', purposes: []}, 0],
    [{status: 'withdrawn', purposes: []}, 0],
    [buildConsent('declined'), 0],
    [buildConsent('withdrawn'), 0],
    [buildConsent('declined', 'granted'), 1],
    [buildConsent('pending'), 1],
  ])('with the consent %j includes %i leads', (consent, expectedCount) => {
    expect(planTemplate([buildReviewedLead()], {consent}).includedLeads).toHaveLength(
      expectedCount,
    );
  });
});
