/** The version of the stored data and of the API's bodies. An app and its server must agree on it. */
export const FORMAT_VERSION = 2;

export const FORMAT_MISMATCH_CODES = Object.freeze(['APP_OUTDATED', 'SERVER_OUTDATED']);

/** Returns the error code with which a server refuses an app of `appFormatVersion`, or null. */
export function getFormatMismatchCode(appFormatVersion) {
  if (appFormatVersion === FORMAT_VERSION) {
    return null;
  }
  return appFormatVersion > FORMAT_VERSION ? 'SERVER_OUTDATED' : 'APP_OUTDATED';
}
