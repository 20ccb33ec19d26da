import {hasConsentRecord, memoizeByLead, readConsent} from '@fairjot/domain';

/** Returns the functions that word a lead's consent. `formatTime` is the export's. */
export function createConsentFormatter({team, getOptOutTime}, labels, formatTime) {
  const getConsent = memoizeByLead(lead => readConsent(lead, getOptOutTime, team.consentPurposes));
  const getPurposeLabel = ({name, isRetired}) => (isRetired ? labels.removedItem(name) : name);

  function formatPurposeStatus({status, confirmedAt, withdrawnAt}) {
    const text = labels.purposeStatuses[status];
    if (withdrawnAt) {
      return `${text}, ${formatTime(withdrawnAt)}`;
    }
    return confirmedAt ? `${text}, ${labels.confirmedOn(formatTime(confirmedAt))}` : text;
  }

  /** Returns one `[label, text]` pair per purpose, or none for a lead without any consent record. */
  function listPurposeRows(lead) {
    const consent = getConsent(lead);
    return hasConsentRecord(consent)
      ? consent.purposes.map(purpose => [getPurposeLabel(purpose), formatPurposeStatus(purpose)])
      : [];
  }

  /** Returns the boxes and the privacy link as a signature showed them, one per line. */
  function formatShownPurposes({purposes = [], privacyUrl}) {
    const lines = purposes.map(
      ({text, isTicked}) => `${isTicked ? labels.ticked : labels.unticked}: ${text}`,
    );
    return [...lines, ...(privacyUrl ? [`${labels.privacyNotice}: ${privacyUrl}`] : [])].join('\n');
  }

  return {formatShownPurposes, getConsent, getPurposeLabel, listPurposeRows};
}
