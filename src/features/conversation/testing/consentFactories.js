import {randomUUID} from 'node:crypto';
import {createConsentSnapshot} from '@fairjot/domain';

export const EMAIL_PURPOSE = {
  id: randomUUID(),
  channel: 'email',
  name: 'Email',
  texts: {de: 'Acme darf mir schreiben', en: 'Acme may email me'},
};
export const PHONE_PURPOSE = {
  id: randomUUID(),
  channel: 'phone',
  name: 'Phone',
  texts: {de: 'Acme darf mich anrufen', en: 'Acme may call me'},
};
export const CONSENT_SETTINGS = {
  consentTexts: {de: 'Ich willige ein.', en: 'I agree.'},
  consentPurposes: [EMAIL_PURPOSE, PHONE_PURPOSE],
  privacyUrl: 'https://acme.example/privacy',
  isDoubleOptIn: false,
};

export function buildSignature(tickedPurposes, settings) {
  const signedAt = '2020-04-20T10:00:00.000Z';
  const tickedIds = tickedPurposes.map(({id}) => id);
  return {
    id: randomUUID(),
    kind: 'signature',
    createdBy: randomUUID(),
    createdAt: signedAt,
    signedAt,
    signerName: 'Alex Probe',
    ...createConsentSnapshot({...CONSENT_SETTINGS, ...settings}, 'en', tickedIds),
  };
}
