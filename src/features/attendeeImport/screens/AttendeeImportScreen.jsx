import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  Banner,
  Button,
  ErrorState,
  Header,
  Screen,
  SkeletonList,
  useToast,
} from '../../../design-system';
import {CloudOff, FileUp, FileX} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectEventById, selectIsOnline} from '../../../sync';
import FileCard from '../components/FileCard';
import ImportPreview from '../components/ImportPreview';
import {useAttendeeImport} from '../hooks/useAttendeeImport';
import {useImportTexts} from '../hooks/useImportTexts';
import {usePickFile} from '../hooks/usePickFile';

function PreviewError({error, onRetry, onPickAnother}) {
  const {t, isFileError, getErrorMessage} = useImportTexts();
  const content = isFileError(error)
    ? {
        icon: FileX,
        title: t('unreadable'),
        action: {label: t('pickAnother'), icon: FileUp, onPress: onPickAnother},
      }
    : {title: t('previewFailed'), onRetry};
  return <ErrorState message={getErrorMessage(error)} {...content} />;
}

function ImportFooter({listImport, isImporting, importError, onImport}) {
  const {t, getErrorMessage} = useImportTexts();
  const isOnline = useSelector(selectIsOnline);
  const {report, error: previewError, isPreviewing} = listImport;
  const error = previewError ?? importError;
  const hasChanges = report.createdCount + report.updatedCount + report.completedLeadCount > 0;
  return (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('common:needsConnection')} />}
      {isOnline && error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {previewError ? (
        <Button label={t('common:retry')} onPress={listImport.retryPreview} />
      ) : (
        <Button
          label={t(hasChanges || isPreviewing ? 'import' : 'nothingToImport')}
          isLoading={isImporting || isPreviewing}
          isDisabled={!hasChanges && !isPreviewing}
          onPress={onImport}
        />
      )}
    </>
  );
}

/** Shows what a picked file would change, and imports it. */
export default function AttendeeImportScreen({navigation, route: {params}}) {
  const {t} = useImportTexts();
  const {showSuccess} = useToast();
  const pickFile = usePickFile();
  const event = useSelector(state => selectEventById(state, params.eventId));
  const listImport = useAttendeeImport(params);
  const [{isImporting, importError}, setImportState] = useState({isImporting: false});
  const {report, error, isPreviewing} = listImport;

  function finishImport({createdCount, updatedCount, completedLeadCount}) {
    const parts = [
      t('done.people', {count: createdCount + updatedCount}),
      completedLeadCount > 0 && t('done.leads', {count: completedLeadCount}),
    ];
    showSuccess(parts.filter(Boolean).join(', '));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function startImport() {
    setImportState({isImporting: true});
    listImport
      .runImport()
      .then(finishImport, cause => setImportState({isImporting: false, importError: cause}));
  }

  async function pickAnotherFile() {
    const file = await pickFile();
    if (file) {
      navigation.replace(ROUTES.ATTENDEE_IMPORT, {...params, file});
    }
  }

  const footer = report && (
    <ImportFooter
      listImport={listImport}
      isImporting={isImporting}
      importError={importError}
      onImport={startImport}
    />
  );
  return (
    <Screen header={<Header title={t('previewTitle')} />} footer={footer}>
      <FileCard
        file={params.file}
        eventName={event?.name}
        uploadFraction={isImporting || (isPreviewing && !report) ? listImport.uploadFraction : null}
      />
      {report && (
        <ImportPreview
          listImport={listImport}
          hasRowsSwitch={!params.keepsAllRows}
          isDisabled={isImporting}
        />
      )}
      {!report && isPreviewing && <SkeletonList />}
      {!report && error && (
        <PreviewError
          error={error}
          onRetry={listImport.retryPreview}
          onPickAnother={pickAnotherFile}
        />
      )}
    </Screen>
  );
}
