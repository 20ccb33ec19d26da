import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../contexts';
import {CameraOff, ImageOff, MicOff} from '../icons';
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
