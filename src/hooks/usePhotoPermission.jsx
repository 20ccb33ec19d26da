import {useState} from 'react';
import {usePlatform} from '../contexts';
import {PermissionDeniedState, Sheet} from '../design-system';

/** `requestPhotoPermission` resolves to true when granted, and otherwise opens `permissionSheet`. */
export function usePhotoPermission() {
  const {permissions} = usePlatform();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function requestPhotoPermission() {
    const isGranted = (await permissions.requestPermission('photos')) === 'granted';
    setIsSheetOpen(!isGranted);
    return isGranted;
  }

  const permissionSheet = (
    <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
      <PermissionDeniedState permission="photos" />
    </Sheet>
  );
  return {requestPhotoPermission, permissionSheet};
}
