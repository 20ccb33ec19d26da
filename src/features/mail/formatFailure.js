/** An interrupted mail may have arrived, so its texts under `failure` are separate ones. */
export function getFailureKind(mail) {
  return mail.error === 'DELIVERY_UNCERTAIN' ? 'uncertain' : 'failed';
}

/** `t` translates the namespace 'mail'. */
export function formatFailureReason(t, mail) {
  return t([`history.reasons.${mail.error}`, 'errors:UNKNOWN']);
}
