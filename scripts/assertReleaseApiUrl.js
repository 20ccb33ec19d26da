const EXAMPLE_URL = 'https://fairjot.example/api/v1';

/** Throws unless `apiUrl` is an HTTPS address of the API's base path. */
function assertReleaseApiUrl(apiUrl) {
  if (!apiUrl) {
    throw new Error(`A release build needs FAIRJOT_API_URL, for example ${EXAMPLE_URL}.`);
  }
  if (!/^https:\/\/[^\s/?#@]+\/api\/v1\/?$/.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `FAIRJOT_API_URL must be https://, a host and /api/v1, as in ${EXAMPLE_URL}. ` +
        `Received "${apiUrl}".`,
    );
  }
}

module.exports = {assertReleaseApiUrl};
