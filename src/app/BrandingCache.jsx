import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {useAuth, usePlatform, usePreferences} from '../contexts';
import {selectTeam, useMediaUri} from '../sync';

const BRANDING_DIRECTORY = 'branding';

async function cacheImage(files, path, uri, previousPath) {
  if (path && uri && path !== previousPath) {
    await files.importFile(uri, path);
  }
  // Until a new image has been downloaded, the start screen keeps the previous one.
  const currentPath = path && !uri ? previousPath : path;
  if (previousPath && previousPath !== currentPath) {
    await files.deleteFile(previousPath);
  }
  return currentPath ?? null;
}

/** Copies the team's branding to the device preferences, which are read before any session. */
function BrandingWriter() {
  const {files} = usePlatform();
  const {preferences, savePreference} = usePreferences();
  const {name: teamName, primaryColor, logoId, startImageId} = useSelector(selectTeam);
  const {uri: logoUri} = useMediaUri({id: logoId, kind: 'logo'});
  const {uri: startImageUri} = useMediaUri({id: startImageId, kind: 'startImage'});
  const {branding} = preferences;

  useEffect(() => {
    let isCurrent = true;
    async function storeBranding() {
      const logoPath = logoId && `${BRANDING_DIRECTORY}/${logoId}.png`;
      const imagePath = startImageId && `${BRANDING_DIRECTORY}/${startImageId}.jpg`;
      const newBranding = {
        teamName,
        primaryColor,
        logoPath: await cacheImage(files, logoPath, logoUri, branding?.logoPath),
        startImagePath: await cacheImage(files, imagePath, startImageUri, branding?.startImagePath),
      };
      if (isCurrent && JSON.stringify(newBranding) !== JSON.stringify(branding)) {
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
    logoId,
    logoUri,
    startImageId,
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
