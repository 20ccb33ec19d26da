import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../app/PlatformContext';
import EmptyState from './EmptyState';

const ICONS_BY_PERMISSION = {camera: CameraOff, microphone: MicOff, photos: ImageOff};

/** `permission` is 'camera', 'microphone' or 'photos'. Other props go to EmptyState. */
export default function PermissionDeniedState({permission, ...props}) {
  const {t} = useTranslation();
  const {permissions} = usePlatform();
  return (
    <EmptyState
      icon={ICONS_BY_PERMISSION[permission]}
      title={t(`permissions.${permission}.title`)}
      message={t(`permissions.${permission}.message`)}
      action={{label: t('openSettings'), onPress: () => permissions.openSettings()}}
      {...props}
    />
  );
}
