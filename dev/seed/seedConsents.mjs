import {randomUUID} from 'node:crypto';
import {createConsentSnapshot, getFullName} from '@fairjot/domain';
import {SAMPLE_SIGNATURE} from './files.mjs';
import {findOwner} from './findOwner.mjs';

const CONSENTS = [
  {contactIndex: 3, tickedChannels: ['email', 'phone']},
  {contactIndex: 6, tickedChannels: ['email']},
  {contactIndex: 10, tickedChannels: []},
  {contactIndex: 13, tickedChannels: ['email', 'phone'], withdrawnChannels: ['phone']},
  {contactIndex: 16, tickedChannels: ['phone']},
];

/** Signs the team's current consent form for `lead`, and returns the changed lead. */
export async function signConsent(api, lead, tickedChannels) {
  const {team} = await api.get('/team');
  const tickedIds = team.consentPurposes
    .filter(({channel}) => tickedChannels.includes(channel))
    .map(({id}) => id);
  return api.addAttachment(lead, {
    kind: 'signature',
    content: SAMPLE_SIGNATURE.content,
    signerName: getFullName(lead),
    ...createConsentSnapshot(team, lead.language || team.language, tickedIds),
  });
}

export async function seedConsents({consentPurposes}, members, leads) {
  for (const {contactIndex, tickedChannels, withdrawnChannels} of CONSENTS) {
    const {api} = findOwner(members, leads[contactIndex]);
    const lead = await signConsent(api, leads[contactIndex], tickedChannels);
    if (withdrawnChannels) {
      await api.applyOperation(lead, 'consent.withdraw', {
        withdrawalId: randomUUID(),
        purposeIds: consentPurposes
          .filter(({channel}) => withdrawnChannels.includes(channel))
          .map(({id}) => id),
        signatureIds: lead.attachments.map(({id}) => id),
      });
    }
  }
}
