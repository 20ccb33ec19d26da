import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner, Button} from '../../../design-system';
import {CloudOff, Share} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {selectIsOnline} from '../../../sync';
import DeliveryQuestion from './DeliveryQuestion';
import ExportProgress from './ExportProgress';

const MAX_NAMED_LEAD_COUNT = 3;

function UnsentLeadsBanner({leads}) {
  const {t} = useTranslation('exports');
  const getLeadName = useLeadName();
  const listedNames = leads.slice(0, MAX_NAMED_LEAD_COUNT).map(getLeadName).join(', ');
  const otherCount = leads.length - MAX_NAMED_LEAD_COUNT;
  const names =
    otherCount > 0 ? t('unsent.andMore', {names: listedNames, count: otherCount}) : listedNames;
  return <Banner message={t('unsent.message', {names})} />;
}

function FailureBanner({error}) {
  const {t} = useTranslation('exports');
  const getErrorMessage = useErrorMessage();
  const {formatNumber} = useFormatters();
  const message = t(`errors.${error.code}`, {
    limit: formatNumber(LIMITS.pdfExportLeads),
    defaultValue: getErrorMessage(error),
  });
  return <Banner tone="danger" message={message} />;
}

/** The export button, or what takes its place while `exportRun` (from `useExportRun`) proceeds. */
export default function ExportActions({
  exportRun,
  icon = Share,
  label,
  isDisabled = false,
  isLoading = false,
}) {
  const {t} = useTranslation('exports');
  const isOnline = useSelector(selectIsOnline);
  const {run, isBusy, startRun, cancelRun} = exportRun;

  if (isBusy) {
    const onCancel = run.step === 'confirming' ? undefined : cancelRun;
    return <ExportProgress step={run.step} fraction={run.fraction} onCancel={onCancel} />;
  }
  if (run.step === 'deliveryUnknown') {
    return (
      <DeliveryQuestion
        message={t('crm.deliveryQuestion')}
        onConfirm={run.confirm}
        onDeny={run.deny}
      />
    );
  }
  if (run.step === 'unconfirmed') {
    return (
      <>
        <Banner message={t('crm.unconfirmed')} />
        <Button label={t('crm.confirm')} onPress={run.retry} />
      </>
    );
  }
  if (!isOnline) {
    return (
      <>
        <Banner icon={CloudOff} message={t('offline')} />
        <Button icon={icon} label={label} isDisabled />
      </>
    );
  }
  if (run.step === 'unsent') {
    return (
      <>
        <UnsentLeadsBanner leads={run.unsentLeads} />
        <Button label={t('retry')} onPress={() => startRun()} />
        <Button
          variant="secondary"
          label={t('unsent.exportAnyway')}
          onPress={() => startRun({ignoresUnsentChanges: true})}
        />
      </>
    );
  }
  return (
    <>
      {run.step === 'failed' && <FailureBanner error={run.error} />}
      <Button
        icon={icon}
        label={run.step === 'failed' ? t('retry') : label}
        isDisabled={isDisabled && !isLoading}
        isLoading={isLoading}
        onPress={() => startRun()}
      />
    </>
  );
}
