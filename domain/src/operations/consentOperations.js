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
