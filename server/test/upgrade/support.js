// Import this first: src/config reads the environment once, and the fixture has its own keys.
import {recording, restoreServer} from '../fixtures/format-1/restoreServer.js';

Object.assign(process.env, recording.environment);

export {recording};

/** Replaces the test file's database and media with those of format version 1. */
export function restoreVersion1Server() {
  const {DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory} = process.env;
  return restoreServer({databaseUrl, mediaDirectory});
}
