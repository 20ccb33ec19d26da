import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useServerData} from '../../../hooks';
import {selectOperationItems} from '../../../sync';
import {fetchCrmPreview} from '../api';
import {selectCrmSettings} from '../selectors';

/**
 * Asks the server what a CRM export with these options would hold. It asks again when the admin
 * returns from correcting a lead or the columns, and when this device's changes have been sent.
 */
export function useCrmPreview({format, eventId, filter, minScore, repeatedExportId}) {
  const {language} = useTranslation().i18n;
  const isEnabled = useSelector(selectCrmSettings) !== null && format === 'crm';
  const isFocused = useIsFocused();
  const isSynced = useSelector(state => selectOperationItems(state).length === 0);
  const [revision, setRevision] = useState(0);
  const request = useMemo(
    () => ({eventId, filter, minScore, repeatedExportId, language}),
    [eventId, filter, minScore, repeatedExportId, language],
  );
  const loadPreview = useCallback(
    async api =>
      isEnabled && isFocused
        ? {request, isSynced, revision, preview: await fetchCrmPreview(api, request)}
        : null,
    [isEnabled, isFocused, isSynced, request, revision],
  );
  const {data, error, reload} = useServerData(loadPreview);

  const isCurrent = data?.request === request && data.revision === revision;
  const preview = isEnabled && isCurrent ? data.preview : null;
  return {
    preview,
    // They depend only on the event, so they stay while another filter's preview loads.
    earlierExports: data?.request.eventId === eventId ? data.preview.earlierExports : [],
    isLoading: isEnabled && !preview && !error,
    error,
    reload,
    // Unlike `reload`, this hides the outdated preview until the new one has arrived.
    invalidate: () => setRevision(count => count + 1),
  };
}
