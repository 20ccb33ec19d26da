import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../design-system';
import {useSession} from '../../../sync';
import {createContactExport} from '../api';
import {useExportRun} from '../hooks/useExportRun';
import ExportActions from './ExportActions';

function ContactExportForm({leadIds, onShared}) {
  const {t, i18n} = useTranslation('exports');
  const {api} = useSession();
  const exportRun = useExportRun({
    createExport: () => createContactExport(api, leadIds, i18n.language),
    isLeadAffected: lead => leadIds.includes(lead.id),
    onDelivered: onShared,
  });
  return <ExportActions exportRun={exportRun} label={t('contact.action')} />;
}

/** Exports everything that is held on `leadIds`, which can belong to different events. */
export default function ContactExportSheet({leadIds, isOpen, onClose}) {
  const {t} = useTranslation('exports');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('contact.title', {count: leadIds.length})}
      message={t('contact.message')}
      onClose={onClose}>
      <ContactExportForm leadIds={leadIds} onShared={onClose} />
    </Sheet>
  );
}
