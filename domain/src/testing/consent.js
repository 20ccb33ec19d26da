import {randomUUID} from 'node:crypto';
import {readConsent} from '../consent.js';
import {createConsentSnapshot, createDefaultPurpose} from '../consentForm.js';
import {buildLead, buildOperation, commitOperation, OWNER} from './factories.js';

export const ADDRESS = 'alex@probe.example';
export const [EMAIL, PHONE] = ['email', 'phone'].map(channel =>
  createDefaultPurpose(randomUUID(), channel, {name: 'Acme', language: 'en'}),
);
export const TEAM = {
  consentTexts: {de: 'Ich willige ein.', en: 'I agree.'},
  consentPurposes: [EMAIL, PHONE],
  privacyUrl: '',
  isDoubleOptIn: false,
};
export const DOUBLE_OPT_IN_TEAM = {...TEAM, isDoubleOptIn: true};

export const getTime = hour => `2027-04-20T${hour}:00:00.000Z`;
const getIds = records => records.map(({id}) => id);
export const buildVisitor = () => buildLead({email: ADDRESS});
export const optOutAt = hour => address => (address === ADDRESS ? getTime(hour) : null);
export const readTeamConsent = (lead, getOptOutTime = () => null) =>
  readConsent(lead, getOptOutTime, TEAM.consentPurposes);
export const listStatuses = (lead, getOptOutTime) =>
  readTeamConsent(lead, getOptOutTime).purposes.map(({status}) => status);

export function commitAt(hour, lead, op, payload) {
  const operation = buildOperation(op, payload, {createdAt: getTime(hour)});
  return commitOperation(lead, operation, {...OWNER, timestamp: getTime(23)});
}

export function signAt(hour, lead, tickedPurposes, team = TEAM) {
  return commitAt(hour, lead, 'attachment.add', {
    attachmentId: randomUUID(),
    kind: 'signature',
    signerName: 'Alex Probe',
    ...createConsentSnapshot(team, 'en', getIds(tickedPurposes)),
  });
}

export function withdrawAt(hour, lead, purposes, signatures = lead.attachments) {
  return commitAt(hour, lead, 'consent.withdraw', {
    withdrawalId: randomUUID(),
    purposeIds: purposes && getIds(purposes),
    signatureIds: getIds(signatures),
  });
}

export function confirmAt(hour, lead) {
  const optInSignatureId = lead.attachments.at(-1).id;
  const mail = {toEmail: ADDRESS, sentBy: null, optInSignatureId, confirmedAt: getTime(hour)};
  return {...lead, sentMails: [mail]};
}
