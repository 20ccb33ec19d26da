import {stat} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {convertUriToPath} from './fileUris';

// Bounds the memory that decoding a picked photo takes later.
const MAX_PICKED_DIMENSION = 4096;
// A quality below 1 makes the picker re-encode, which turns HEIC into JPEG. PNG stays PNG.
const PICKED_QUALITY = 0.95;
const DEFAULT_PDF_NAME = 'document.pdf';

async function pickPdfDocument() {
  try {
    const [pickedDocument] = await pick({type: [types.pdf]});
    return pickedDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const pickers = {
  async pickImages({limit}) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
      maxWidth: MAX_PICKED_DIMENSION,
      maxHeight: MAX_PICKED_DIMENSION,
      quality: PICKED_QUALITY,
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

  async pickPdf() {
    const pickedDocument = await pickPdfDocument();
    if (!pickedDocument) {
      return null;
    }
    // The picked URI is a content:// URI on Android and short-lived on iOS.
    const [copy] = await keepLocalCopy({
      files: [{uri: pickedDocument.uri, fileName: DEFAULT_PDF_NAME}],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`Copying the picked document failed: ${copy.copyError}`);
    }
    // Cloud providers may report no size before the copy.
    const {size} = await stat(convertUriToPath(copy.localUri));
    return {uri: copy.localUri, name: pickedDocument.name ?? DEFAULT_PDF_NAME, sizeBytes: size};
  },
};
