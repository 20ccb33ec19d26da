import {usePlatform} from '../contexts';

/** Returns `deleteTemporaryFiles(uris)`. It never rejects: a leftover file does not fail a save. */
export function useTemporaryFileCleanup() {
  const {files} = usePlatform();
  return uris => Promise.allSettled(uris.map(uri => files.deleteTemporaryFile(uri)));
}
