import {moveFile, stat} from '@dr.pogodin/react-native-fs';
import {ATTENDEE_LIMITS, LIMITS} from '@fairjot/domain';
import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {convertPathToUri, convertUriToPath} from './fileUris';
import {createTemporaryPath} from './temporaryFiles';

// Android re-encodes one photo after the other, which bounds the memory of decoding it later and
// turns HEIC into JPEG. iOS would re-encode all at once, so it hands over the files as they are.
const ANDROID_ENCODING = {maxWidth: 4096, maxHeight: 4096, quality: 0.95};

const PDF_FILE = {extension: 'pdf', maxBytes: LIMITS.documentBytes};
const TABLE_FILE = {extension: 'table', maxBytes: ATTENDEE_LIMITS.fileBytes};

async function pickDocuments(options) {
  try {
    return await pick(options);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

/** The picked URI is a content:// URI on Android and short-lived on iOS. */
async function copyDocument({uri, name, size: reportedSize}, {extension, maxBytes}) {
  const defaultName = `document.${extension}`;
  // The caller refuses this file by its size, and copying a video would take minutes.
  if (reportedSize > maxBytes) {
    return {uri, name: name ?? defaultName, sizeBytes: reportedSize};
  }
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: defaultName}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  // The next launch empties the temporary directory, which on iOS is not the caches directory.
  const path = createTemporaryPath(extension);
  await moveFile(convertUriToPath(copy.localUri), path);
  // Cloud providers may report no size before the copy.
  const {size} = await stat(path);
  return {uri: convertPathToUri(path), name: name ?? defaultName, sizeBytes: size};
}

export const pickers = {
  async pickImages({limit}) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
      ...(Platform.OS === 'android' && ANDROID_ENCODING),
    });
    if (response.didCancel) {
      return [];
    }
    if (response.errorCode) {
      throw new Error(`The image picker failed: ${response.errorMessage ?? response.errorCode}`);
    }
    // Android devices without the system photo picker ignore selectionLimit.
    return response.assets.slice(0, limit).map(({uri}) => ({uri}));
  },

  async pickPdfs() {
    const documents = await pickDocuments({type: [types.pdf], allowMultiSelection: true});
    return Promise.all(documents.map(document => copyDocument(document, PDF_FILE)));
  },

  /** Offers every file, because Android's providers report many different types for a CSV file. */
  async pickTable() {
    const [document] = await pickDocuments({type: [types.allFiles]});
    return document ? copyDocument(document, TABLE_FILE) : null;
  },
};
