import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../design-system';
import LeadDataExportForm from '../components/LeadDataExportForm';

/** For an admin's menu: `startExport` opens `exportSheet`, which the screen has to render. */
export function useLeadDataExport(lead) {
  const {t} = useTranslation('exports');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const exportSheet = (
    <Sheet
      isOpen={isOpen}
      title={t('leadData.title')}
      message={t('leadData.message')}
      onClose={closeSheet}>
      <LeadDataExportForm leadId={lead.id} onShared={closeSheet} />
    </Sheet>
  );
  return {startExport: () => setIsOpen(true), exportSheet};
}
