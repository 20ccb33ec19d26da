import isEqual from 'fast-deep-equal';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useAuth, usePlatform, usePreferences} from '../contexts';
import {selectTeam, useMediaUri} from '../sync';

const BRANDING_DIRECTORY = 'branding';

/** Resolves to null until the image is downloaded, since the previous one may be another team's. */
async function cacheImage(files, path, uri, previousPath) {
  if (path === previousPath) {
    return path;
  }
  if (!uri) {
    return null;
  }
  await files.importFile(uri, path);
  return path;
}

async function deleteOtherImages(files, keptPaths) {
  for (const fileName of await files.listFileNames(BRANDING_DIRECTORY)) {
    const path = `${BRANDING_DIRECTORY}/${fileName}`;
    if (!keptPaths.includes(path)) {
      await files.deleteFile(path);
    }
  }
}

/** Copies the team's branding to the device preferences, which are read before any session. */
function BrandingWriter() {
  const {files} = usePlatform();
  const {preferences, savePreference} = usePreferences();
  const {name: teamName, primaryColor, logoId, startImageId} = useSelector(selectTeam);
  const {uri: logoUri} = useMediaUri({id: logoId, kind: 'logo'});
  const {uri: startImageUri} = useMediaUri({id: startImageId, kind: 'startImage'});
  const {branding} = preferences;
  const logoPath = logoId && `${BRANDING_DIRECTORY}/${logoId}.png`;
  const imagePath = startImageId && `${BRANDING_DIRECTORY}/${startImageId}.jpg`;

  useEffect(() => {
    // The next start repeats a deletion that fails.
    deleteOtherImages(files, [logoPath, imagePath]).catch(() => {});
  }, [files, logoPath, imagePath]);

  useEffect(() => {
    let isCurrent = true;
    async function storeBranding() {
      const newBranding = {
        teamName,
        primaryColor,
        logoPath: await cacheImage(files, logoPath, logoUri, branding?.logoPath),
        startImagePath: await cacheImage(files, imagePath, startImageUri, branding?.startImagePath),
      };
      if (isCurrent && !isEqual(newBranding, branding)) {
        await savePreference('branding', newBranding);
      }
    }
    // On a full device the start screen keeps its previous look, and nothing else depends on it.
    storeBranding().catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [
    files,
    savePreference,
    branding,
    teamName,
    primaryColor,
    logoPath,
    logoUri,
    imagePath,
    startImageUri,
  ]);

  return null;
}

/** Keeps the cached branding current, and deletes it once the member has left the team. */
export default function BrandingCache({hasTeam}) {
  const {files} = usePlatform();
  const {endReason} = useAuth();
  const {savePreference} = usePreferences();
  const hasLeftTeam = endReason === 'MEMBER_REMOVED' || endReason === 'ACCOUNT_DELETED';

  useEffect(() => {
    if (hasLeftTeam) {
      savePreference('branding', null).then(() => files.deleteDirectory(BRANDING_DIRECTORY));
    }
  }, [hasLeftTeam, savePreference, files]);

  return hasTeam && <BrandingWriter />;
}
