import {useTranslation} from 'react-i18next';
import ConfirmSheet from './ConfirmSheet';

export default function DiscardChangesSheet(props) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      isDestructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      {...props}
    />
  );
}
