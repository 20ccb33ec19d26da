import {useTranslation} from 'react-i18next';
import {Banner} from '../../../design-system';
import {Clock, CloudOff, RefreshCw} from '../../../design-system/icons';
import {useUpload} from '../hooks/useUpload';

/** Explains a failed upload or an unavailable file. `file` comes from `useAttachmentFile`. */
export default function FileNotice({mediaId, file}) {
  const {t} = useTranslation('conversation');
  const upload = useUpload(mediaId);

  if (upload.status === 'failed') {
    const message = t('file.uploadFailed', {reason: upload.errorMessage});
    return <Banner tone="danger" icon={RefreshCw} message={message} onPress={upload.retryUpload} />;
  }
  switch (file.status) {
    case 'notUploaded':
      return <Banner tone="neutral" icon={Clock} message={t('file.notUploaded')} />;
    case 'offline':
      return <Banner tone="neutral" icon={CloudOff} message={t('file.offline')} />;
    case 'failed':
      return <Banner icon={RefreshCw} message={t('file.failed')} onPress={file.retry} />;
    default:
      return null;
  }
}
