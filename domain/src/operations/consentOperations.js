import {sortByCreation} from '../lead.js';

/** `purposeIds` is null when the whole consent is withdrawn. The signatures stay as proof. */
export function withdrawConsent(lead, {payload}, context) {
  const {withdrawalId: id, purposeIds, signatureIds} = payload;
  if (lead.consentWithdrawals.some(withdrawal => withdrawal.id === id)) {
    return lead;
  }
  const {memberId: createdBy, actionTime: createdAt} = context;
  const withdrawal = {id, purposeIds, signatureIds, createdBy, createdAt};
  return {...lead, consentWithdrawals: sortByCreation([...lead.consentWithdrawals, withdrawal])};
}

/**
 * Records the purposes that an attachment declined, before it is deleted. An earlier signature that
 * granted them would otherwise count again, also one that a merge or an offline device adds later.
 */
export function preserveRefusal(lead, {id, purposes = [], createdBy, signedAt}) {
  const purposeIds = purposes.filter(({isTicked}) => !isTicked).map(purpose => purpose.id);
  if (purposeIds.length === 0 || lead.consentRefusals.some(refusal => refusal.id === id)) {
    return lead;
  }
  const refusal = {id, purposeIds, createdBy, createdAt: signedAt};
  return {...lead, consentRefusals: sortByCreation([...lead.consentRefusals, refusal])};
}
