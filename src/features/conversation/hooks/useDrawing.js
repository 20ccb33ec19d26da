import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../design-system';
import {useTemporaryFileCleanup} from '../../../hooks';
import {useConversationChanges} from './useConversationChanges';

/** The state of a `DrawingSurface`, and the saving of its PNG as an attachment of the lead. */
export function useDrawing(leadId) {
  const {t} = useTranslation('conversation');
  const {showError} = useToast();
  const {addAttachment} = useConversationChanges(leadId);
  const deleteTemporaryFiles = useTemporaryFileCleanup();
  const padRef = useRef(null);
  const [tool, setTool] = useState('pen');
  const [hasStrokes, setHasStrokes] = useState(false);
  // Dots alone are no signature.
  const [hasLines, setHasLines] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  function handleStroke({isDot}) {
    if (tool === 'pen') {
      setHasStrokes(true);
      setHasLines(hasLines || !isDot);
    }
  }

  function clearDrawing() {
    padRef.current.clear();
    setHasStrokes(false);
    setHasLines(false);
    setTool('pen');
  }

  /** Resolves to true when saved. On a failure the drawing stays on the pad. */
  async function saveDrawing(details) {
    setIsSaving(true);
    try {
      const image = await padRef.current.exportPng();
      if (image === null) {
        clearDrawing();
        showError(t('drawing.empty'));
        return false;
      }
      const {uri} = image;
      const isSaved = await addAttachment(details, {uri, mimeType: 'image/png'});
      await deleteTemporaryFiles([uri]);
      return isSaved;
    } catch {
      showError(t('drawing.exportFailed'));
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  return {
    padRef,
    tool,
    setTool,
    hasStrokes,
    hasLines,
    isSaving,
    handleStroke,
    clearDrawing,
    saveDrawing,
  };
}
