import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../design-system';
import ExportForm from './ExportForm';

/** Closing the sheet cancels an export that is under way. */
export default function ExportSheet({isOpen, onClose}) {
  const {t} = useTranslation('exports');
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <ExportForm onShared={onClose} />
    </Sheet>
  );
}
