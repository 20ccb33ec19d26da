import {useTranslation} from 'react-i18next';
import {ConfirmSheet, withLazyMount} from '../../../design-system';
import {useFormatters} from '../../../i18n';

/** Warns before the mail app opens for an address that has opted out. */
function OptOutWarningSheet({email, optedOutAt, isOpen, onConfirm, onClose}) {
  const {t} = useTranslation('mail');
  const {formatDateTime} = useFormatters();

  function confirmAndClose() {
    onClose();
    onConfirm();
  }

  return (
    <ConfirmSheet
      isDestructive
      isOpen={isOpen}
      title={t('optOut.title')}
      message={t('optOut.message', {email, time: formatDateTime(optedOutAt)})}
      confirmLabel={t('optOut.confirm')}
      onConfirm={confirmAndClose}
      onClose={onClose}
    />
  );
}

export default withLazyMount(OptOutWarningSheet);
