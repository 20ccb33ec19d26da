import {HIGH_SCORE, LIMITS} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, Header, Screen, spacing, Text, useToast} from '../../../design-system';
import {Mail, Share} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import {selectCurrentEventId, selectCurrentMember, selectIsOnline, useSession} from '../../../sync';
import {cancelCrmExport, confirmCrmExport, createEventExport} from '../api';
import CrmNotices from '../components/CrmNotices';
import CrmScopePicker from '../components/CrmScopePicker';
import CrmSettingsRow from '../components/CrmSettingsRow';
import DeliveryRow from '../components/DeliveryRow';
import EventField from '../components/EventField';
import ExportActions from '../components/ExportActions';
import FilterPicker from '../components/FilterPicker';
import FormatPicker from '../components/FormatPicker';
import PendingExportActions from '../components/PendingExportActions';
import {useCrmPreview} from '../hooks/useCrmPreview';
import {useExportLeadCount} from '../hooks/useExportLeadCount';
import {useExportRun} from '../hooks/useExportRun';
import {selectCrmSettings} from '../selectors';

const DEFAULT_SCOPE = {scope: 'new', repeatedExportId: undefined};
const DEFAULT_OPTIONS = {
  ...DEFAULT_SCOPE,
  filter: 'all',
  minScore: HIGH_SCORE,
  delivery: 'download',
};

function createRequest({scope, repeatedExportId, ...options}, language) {
  return {...options, ...(options.format === 'crm' && {scope, repeatedExportId}), language};
}

/** Leaving the screen cancels an export that is under way. */
export default function ExportScreen({navigation}) {
  const {t, i18n} = useTranslation('exports');
  const {formatNumber} = useFormatters();
  const toast = useToast();
  const {api} = useSession();
  const isOnline = useSelector(selectIsOnline);
  const {email} = useSelector(selectCurrentMember);
  const crmSettings = useSelector(selectCrmSettings);
  const [options, setOptions] = useState({
    ...DEFAULT_OPTIONS,
    eventId: useSelector(selectCurrentEventId),
    format: crmSettings ? 'crm' : 'xls',
  });
  const isCrm = options.format === 'crm';
  const isSummary = options.format === 'summary';
  const isMailed = options.delivery === 'email';
  const count = useExportLeadCount(options);
  const crmPreview = useCrmPreview(options);
  const scopePreview = crmPreview.preview?.scopes[options.scope];
  const exportRun = useExportRun({
    createExport: () => createEventExport(api, createRequest(options, i18n.language)),
    // An unsent change can also take a lead out of the filter, so the filter is not applied here.
    isLeadAffected: lead => lead.eventId === options.eventId,
    isMailed,
    confirmDelivery: isCrm && !isMailed ? ({id}) => confirmCrmExport(api, id) : undefined,
    onDelivered: closeScreen,
    onUndelivered: isCrm ? cancelDelivery : undefined,
  });

  async function cancelDelivery({id}) {
    // When this request fails, the next preview asks about the export.
    await cancelCrmExport(api, id).catch(() => {});
    crmPreview.invalidate();
  }

  function closeScreen({leadCount}) {
    if (isMailed) {
      toast.showSuccess(t('delivery.sent', {email}));
    } else if (isCrm) {
      toast.showSuccess(t('crm.marked', {count: leadCount}));
    }
    navigation.goBack();
  }

  function changeOptions(changes) {
    exportRun.cancelRun();
    setOptions({...options, ...changes});
  }

  // A summary counts all leads.
  function changeFormat(format) {
    changeOptions({format, ...(format === 'summary' && {filter: 'all'})});
  }

  const leadCount = isCrm ? (scopePreview?.exportableCount ?? null) : count.leadCount;
  const isCounting = isCrm ? crmPreview.isLoading : leadCount === null && !count.hasCountFailed;
  const heldCount = scopePreview ? scopePreview.leadCount - leadCount : 0;
  const isOverLimit = options.format === 'pdf' && leadCount > LIMITS.pdfExportLeads;
  const labelValues = {count: leadCount};
  const downloadLabel = leadCount ? t('action', labelValues) : t('actionWithoutCount');
  const leadsLabel = isMailed && leadCount ? t('delivery.action', labelValues) : downloadLabel;
  const summaryLabel = t(isMailed ? 'delivery.summaryAction' : 'summaryAction');
  const isLocked =
    exportRun.isBusy || ['deliveryUnknown', 'unconfirmed'].includes(exportRun.run.step);
  const pendingExport = isOnline && !isLocked && crmPreview.preview?.pendingExport;

  const footer = pendingExport ? (
    <PendingExportActions pendingExport={pendingExport} onAnswered={crmPreview.invalidate} />
  ) : (
    <>
      {heldCount > 0 && !isLocked && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('crm.heldBack', {count: heldCount})}
        </Text>
      )}
      <ExportActions
        exportRun={exportRun}
        icon={isMailed ? Mail : Share}
        label={isSummary ? summaryLabel : leadsLabel}
        isDisabled={!leadCount || isOverLimit}
        isLoading={isCounting && isOnline}
      />
    </>
  );
  return (
    <Screen header={<Header title={t('title')} />} footer={footer}>
      <View aria-hidden={isLocked} style={[styles.options, isLocked && styles.disabled]}>
        <EventField
          value={options.eventId}
          onChange={eventId => changeOptions({eventId, ...DEFAULT_SCOPE})}
        />
        <FormatPicker value={options.format} onChange={changeFormat} />
        {isCrm && <CrmSettingsRow eventId={options.eventId} />}
        {isCrm && crmSettings && (
          <CrmScopePicker options={options} crmPreview={crmPreview} onChange={changeOptions} />
        )}
        {!isSummary && <FilterPicker options={options} onChange={changeOptions} />}
        {scopePreview && <CrmNotices eventId={options.eventId} scopePreview={scopePreview} />}
        {!isCrm && leadCount === 0 && (
          <Banner tone="neutral" message={t(options.filter === 'all' ? 'noLeads' : 'noMatches')} />
        )}
        {isOverLimit && (
          <Banner
            message={t('errors.EXPORT_TOO_LARGE', {limit: formatNumber(LIMITS.pdfExportLeads)})}
          />
        )}
        {!isCrm && count.hasCountFailed && isOnline && (
          <Banner tone="danger" message={t('countFailed')} onPress={count.retryCount} />
        )}
        <DeliveryRow value={options.delivery} onChange={delivery => changeOptions({delivery})} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
  disabled: {opacity: 0.5, pointerEvents: 'none'},
});
