/**
 * Reduces a `readConsent` result to a CRM's one flag per channel. Null leaves the cell empty, so
 * that an import does not clear an opt-out that only the CRM knows.
 * @param {'email' | 'phone'} channel
 * @returns {boolean | null} true if the visitor has refused, and false if they have consented
 */
export function readOptOut({optedOutAt, withdrawnAt, purposes}, channel) {
  const hasStatus = status =>
    purposes.some(purpose => purpose.channel === channel && purpose.status === status);
  if (withdrawnAt || (channel === 'email' && optedOutAt) || hasStatus('withdrawn')) {
    return true;
  }
  if (hasStatus('granted')) {
    return false;
  }
  return hasStatus('declined') ? true : null;
}
