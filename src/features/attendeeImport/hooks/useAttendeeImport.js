import {ATTENDEE_LIMITS} from '@fairjot/domain';
import {useEffect, useState} from 'react';
import {usePlatform} from '../../../contexts';
import {createSerialQueue, useSession} from '../../../sync';
import {importAttendees, previewImport} from '../api';

/** Returns `mapping` with the column assigned to `field`, or to nothing if that is null. */
function assignColumn(mapping, columnIndex, field) {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}

/**
 * Previews `file` whenever the options change, and deletes its local copy at the end. `report` is
 * the latest one, which describes earlier options while `isPreviewing` or after an `error`.
 */
export function useAttendeeImport({eventId, file, keepsAllRows}) {
  const session = useSession();
  const platform = usePlatform();
  const [options, setOptions] = useState({keepsAllRows});
  const [preview, setPreview] = useState({options: null, report: null, error: null});
  const [uploadFraction, setUploadFraction] = useState(0);
  const [enqueueTask] = useState(createSerialQueue);

  useEffect(() => {
    let isCurrent = true;
    async function loadPreview() {
      if (file.sizeBytes > ATTENDEE_LIMITS.fileBytes) {
        return {error: {code: 'FILE_TOO_LARGE'}};
      }
      setUploadFraction(0);
      return previewImport({session, platform}, {eventId, file, options}, setUploadFraction).then(
        report => ({report, error: null}),
        error => ({error}),
      );
    }
    // Each preview uploads the file, so options that are outdated before their turn get none.
    enqueueTask(async () => {
      const result = isCurrent && (await loadPreview());
      if (isCurrent) {
        setPreview(current => ({...current, ...result, options}));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [enqueueTask, session, platform, eventId, file, options]);

  useEffect(
    () => () => {
      enqueueTask(() => platform.files.deleteTemporaryFile(file.uri)).catch(() => {});
    },
    [enqueueTask, platform, file],
  );

  const isPreviewing = preview.options !== options;
  const mapping = options.mapping ?? preview.report?.mapping;
  return {
    report: preview.report,
    error: isPreviewing ? null : preview.error,
    isPreviewing,
    uploadFraction,
    mapping,
    keepsAllRows: options.keepsAllRows,
    sheetName: options.sheetName ?? preview.report?.sheetName,
    retryPreview: () => setOptions({...options}),
    setKeepsAllRows: value => setOptions({...options, keepsAllRows: value}),
    selectSheet: sheetName => setOptions({keepsAllRows: options.keepsAllRows, sheetName}),
    mapColumn: (columnIndex, field) =>
      setOptions({...options, mapping: assignColumn(mapping, columnIndex, field)}),
    runImport: () =>
      enqueueTask(() =>
        importAttendees({session, platform}, {eventId, file, options}, setUploadFraction),
      ),
  };
}
