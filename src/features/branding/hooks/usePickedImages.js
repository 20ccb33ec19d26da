import {useEffect, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {usePlatform} from '../../../contexts';
import {useSession} from '../../../sync';

// PNG keeps a logo's transparency.
const IMAGE_OPTIONS_BY_KIND = {
  logo: {maxDimension: 1024, format: 'png'},
  startImage: {maxDimension: 2048, format: 'jpeg'},
};

/** Holds picked images, under their future media ids, until the server has them. */
export function usePickedImages() {
  const {files, images, pickers} = usePlatform();
  const session = useSession();
  const [filesById, setFilesById] = useState({});
  const temporaryUrisRef = useRef([]);

  useEffect(() => {
    const temporaryUris = temporaryUrisRef.current;
    return () => temporaryUris.forEach(uri => files.deleteTemporaryFile(uri));
  }, [files]);

  async function uploadImage(file) {
    await session.uploadFile(file);
    setFilesById(current => ({...current, [file.id]: undefined}));
  }

  /** Resolves to the media id, or to null when the user cancels. */
  async function pickImage(kind) {
    const [pickedImage] = await pickers.pickImages({limit: 1});
    if (!pickedImage) {
      return null;
    }
    temporaryUrisRef.current.push(pickedImage.uri);
    const options = IMAGE_OPTIONS_BY_KIND[kind];
    const {uri} = await images.resizeImage(pickedImage.uri, options);
    temporaryUrisRef.current.push(uri);
    const file = {id: createUuid(), kind, uri, mimeType: `image/${options.format}`};
    setFilesById(current => ({...current, [file.id]: file}));
    // The preview then shows the server's version, in which a light logo has a dark plate. After a
    // failure, Save uploads again and reports the error.
    uploadImage(file).catch(() => {});
    return file.id;
  }

  /** Skips every id that does not belong to a picked image. */
  async function uploadImages(mediaIds) {
    for (const file of mediaIds.map(id => filesById[id]).filter(Boolean)) {
      await uploadImage(file);
    }
  }

  return {pickImage, uploadImages, getPickedUri: mediaId => filesById[mediaId]?.uri ?? null};
}
