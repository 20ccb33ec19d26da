import {HIGH_SCORE, LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectCurrentEventId, selectIsOnline, useSession} from '../../../sync';
import {createEventExport} from '../api';
import {useExportLeadCount} from '../hooks/useExportLeadCount';
import {useExportRun} from '../hooks/useExportRun';
import ExportActions from './ExportActions';
import ExportOptions from './ExportOptions';

const DEFAULT_OPTIONS = {format: 'xls', filter: 'all', minScore: HIGH_SCORE};

export default function ExportForm({onShared}) {
  const {t, i18n} = useTranslation('exports');
  const {formatNumber} = useFormatters();
  const {api} = useSession();
  const isOnline = useSelector(selectIsOnline);
  const currentEventId = useSelector(selectCurrentEventId);
  const [options, setOptions] = useState({...DEFAULT_OPTIONS, eventId: currentEventId});
  const {leadCount, hasCountFailed, retryCount} = useExportLeadCount(options);
  const exportRun = useExportRun({
    createExport: () => createEventExport(api, {...options, language: i18n.language}),
    // An unsent change can also take a lead out of the filter, so the filter is not applied here.
    isLeadAffected: lead => lead.eventId === options.eventId,
    onShared,
  });

  function changeOptions(changes) {
    exportRun.cancelRun();
    setOptions({...options, ...changes});
  }

  const isOverLimit = options.format === 'pdf' && leadCount > LIMITS.pdfExportLeads;
  const label = leadCount
    ? t('action', {count: leadCount, formattedCount: formatNumber(leadCount)})
    : t('actionWithoutCount');
  return (
    <>
      <ExportOptions options={options} isDisabled={exportRun.isBusy} onChange={changeOptions} />
      {leadCount === 0 && (
        <Banner tone="neutral" message={t(options.filter === 'all' ? 'noLeads' : 'noMatches')} />
      )}
      {isOverLimit && (
        <Banner
          message={t('errors.EXPORT_TOO_LARGE', {limit: formatNumber(LIMITS.pdfExportLeads)})}
        />
      )}
      {hasCountFailed && isOnline && (
        <Banner tone="danger" message={t('countFailed')} onPress={retryCount} />
      )}
      <ExportActions
        exportRun={exportRun}
        label={label}
        isDisabled={!leadCount || isOverLimit}
        isLoading={leadCount === null && isOnline && !hasCountFailed}
      />
    </>
  );
}
