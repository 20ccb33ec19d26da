import {useTranslation} from 'react-i18next';
import {useSession} from '../../../sync';
import {createLeadExport} from '../api';
import {useExportRun} from '../hooks/useExportRun';
import ExportActions from './ExportActions';

export default function LeadDataExportForm({leadId, onShared}) {
  const {t, i18n} = useTranslation('exports');
  const {api} = useSession();
  const exportRun = useExportRun({
    createExport: () => createLeadExport(api, leadId, i18n.language),
    isLeadAffected: lead => lead.id === leadId,
    onDelivered: onShared,
  });
  return <ExportActions exportRun={exportRun} label={t('leadData.action')} />;
}
