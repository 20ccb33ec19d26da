// A visitor withdraws as a person, and can have a lead at each event.
import {isSignatureCovered} from './consent.js';
import {getEmailKey} from './contact.js';
import {listAttachments, sortByCreation} from './lead.js';

function listShownPurposes(lead) {
  return listAttachments(lead, 'signature').flatMap(signature => signature.purposes ?? []);
}

/**
 * Returns `isEquivalent(firstId, secondId)`. New wording gives a purpose a new id, so a removed
 * email or phone purpose is equivalent to every other one of its channel.
 */
function createEquivalenceTest(leads, teamPurposes) {
  const purposes = [...teamPurposes, ...leads.flatMap(listShownPurposes)];
  const channelsById = new Map(purposes.map(({id, channel}) => [id, channel]));
  const isRetired = purposeId => !teamPurposes.some(({id}) => id === purposeId);
  return (firstId, secondId) =>
    channelsById.get(firstId) !== 'other' &&
    channelsById.get(firstId) === channelsById.get(secondId) &&
    (isRetired(firstId) || isRetired(secondId));
}

/** The copy keeps the id, the time and the member. */
function copyWithdrawal(withdrawal, lead, isEquivalent) {
  const {purposeIds} = withdrawal;
  if (purposeIds === null) {
    return withdrawal;
  }
  const equivalentIds = listShownPurposes(lead)
    .map(({id}) => id)
    .filter(shownId => purposeIds.some(withdrawnId => isEquivalent(shownId, withdrawnId)));
  return {...withdrawal, purposeIds: [...new Set([...purposeIds, ...equivalentIds])]};
}

function addWithdrawal(lead, withdrawal, isEquivalent) {
  const isApplicable =
    !lead.consentWithdrawals.some(({id}) => id === withdrawal.id) &&
    listAttachments(lead, 'signature').some(signature => isSignatureCovered(signature, withdrawal));
  if (!isApplicable) {
    return lead;
  }
  const copy = copyWithdrawal(withdrawal, lead, isEquivalent);
  return {...lead, consentWithdrawals: sortByCreation([...lead.consentWithdrawals, copy])};
}

/**
 * Returns the `leads` of one address, each with those of all their withdrawals and of
 * `newWithdrawals` that cover one of its signatures. A lead without an addition is the same object.
 */
export function shareWithdrawals(leads, newWithdrawals, teamPurposes) {
  const withdrawals = [...newWithdrawals, ...leads.flatMap(lead => lead.consentWithdrawals)];
  const isEquivalent = createEquivalenceTest(leads, teamPurposes);
  return leads.map(lead =>
    withdrawals.reduce(
      (result, withdrawal) => addWithdrawal(result, withdrawal, isEquivalent),
      lead,
    ),
  );
}

/** Returns `lead` with the withdrawals that the server has yet to copy from those of `otherLeads`. */
export function addAddressWithdrawals(lead, otherLeads, teamPurposes) {
  const sources = otherLeads.filter(
    ({email}) => email && getEmailKey(email) === getEmailKey(lead.email),
  );
  return shareWithdrawals([lead, ...sources], [], teamPurposes)[0];
}
