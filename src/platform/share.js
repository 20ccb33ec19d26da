import {copyFile, exists, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {sanitizeFileName} from '@fairjot/domain';
import {Linking, Platform, Share as TextShare} from 'react-native';
import FileShare from 'react-native-share';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {createTemporaryDirectory} from './temporaryFiles';

const sharedDirectories = new Set();

/**
 * The receiver sees the name on disk, and Android's file provider exposes only the cache directory.
 * The file stays until the next launch because the receiver may read it late.
 */
async function shareTemporaryFile({fileName, mimeType}, createFile) {
  const directory = await createTemporaryDirectory();
  sharedDirectories.add(directory);
  const path = `${directory}/${sanitizeFileName(fileName)}`;
  await createFile(path);
  const {success} = await FileShare.open({
    url: convertPathToUri(path),
    type: mimeType,
    failOnCancel: false,
  });
  // Android passes on the receiving app's result, and most report a cancellation after sending.
  return !success && Platform.OS === 'android' ? null : success;
}

export const share = {
  /** Resolves to whether the user has shared the file, or to null if the system does not tell. */
  shareFile: ({uri, ...file}) =>
    shareTemporaryFile(file, path => copyFile(convertUriToPath(uri), path)),

  shareTextFile: ({text, ...file}) =>
    shareTemporaryFile(file, path => writeFile(path, text, 'utf8')),

  /** Deletes the files that were shared since the launch. */
  async deleteSharedFiles() {
    for (const directory of [...sharedDirectories]) {
      // The system may have emptied the cache directory.
      if (await exists(directory)) {
        await unlink(directory);
      }
      sharedDirectories.delete(directory);
    }
  },

  async shareText(text) {
    await TextShare.share({message: text});
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },
};
