import {useEffect, useState} from 'react';
import {usePlatform, useServerChoice} from '../../contexts';

function useFileUri(path) {
  const {files} = usePlatform();
  const [file, setFile] = useState(null);
  useEffect(() => {
    if (path) {
      files.getFileUri(path).then(uri => setFile({path, uri}));
    }
  }, [files, path]);
  return path && file?.path === path ? file.uri : null;
}

/** Returns the last team's name and images from this device. Each is null if there is none. */
export function useCachedBranding() {
  const {branding} = useServerChoice();
  return {
    teamName: branding?.teamName ?? null,
    logoUri: useFileUri(branding?.logoPath),
    startImageUri: useFileUri(branding?.startImagePath),
  };
}
