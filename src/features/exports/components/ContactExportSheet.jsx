import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../design-system';
import {useSession} from '../../../sync';
import {createContactExport} from '../api';
import {useExportRun} from '../hooks/useExportRun';
import ExportActions from './ExportActions';

function ContactExportForm({leadIds, attendeeIds, onShared}) {
  const {t, i18n} = useTranslation('exports');
  const {api} = useSession();
  const exportRun = useExportRun({
    createExport: () => createContactExport(api, {leadIds, attendeeIds}, i18n.language),
    isLeadAffected: lead => leadIds.includes(lead.id),
    onDelivered: onShared,
  });
  return <ExportActions exportRun={exportRun} label={t('contact.action')} />;
}

/** Exports everything that is held on `leadIds` and `attendeeIds`, which can belong to different events. */
export default function ContactExportSheet({leadIds, attendeeIds, isOpen, onClose}) {
  const {t} = useTranslation('exports');
  const keyPrefix = attendeeIds.length > 0 ? 'contact.withListEntries' : 'contact';
  return (
    <Sheet
      isOpen={isOpen}
      title={t(`${keyPrefix}.title`, {count: leadIds.length + attendeeIds.length})}
      message={t(`${keyPrefix}.message`)}
      onClose={onClose}>
      <ContactExportForm leadIds={leadIds} attendeeIds={attendeeIds} onShared={onClose} />
    </Sheet>
  );
}
