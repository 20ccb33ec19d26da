import {useEffect} from 'react';
import {useDraft} from '../../../hooks';

/**
 * Keeps a draft on disk while `hasUnsavedRecording`, so that `LostMemoNotice` can report a recording
 * that the app did not outlive. Its audio is lost: an MPEG-4 file has no index until it is stopped.
 */
export function useRecordingMarker({leadId, attachmentId, hasUnsavedRecording}) {
  const draft = useDraft('voiceMemo', leadId);
  useEffect(() => {
    if (!hasUnsavedRecording) {
      return undefined;
    }
    draft.saveDraft({values: {attachmentId}});
    return () => {
      draft.deleteDraft();
    };
  }, [draft, attachmentId, hasUnsavedRecording]);
}
