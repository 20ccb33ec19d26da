import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {selectLeadById} from '../sync';
import {useSaveChange} from './useSaveChange';

/**
 * Returns `saveUndoableChange(change, message, onUndo)`, a `saveChange` whose toast offers Undo.
 * The toast disappears when the change's lead is erased or merged away.
 */
export function useUndoableChange() {
  const {t} = useTranslation();
  const store = useStore();
  const saveChange = useSaveChange();

  return useCallback(
    (change, message, onUndo) => {
      const isLeadGone = () =>
        selectLeadById(store.getState(), change.leadId)?.id !== change.leadId;
      return saveChange(change, message, {
        actionLabel: t('undo'),
        onAction: onUndo,
        subscribeToExpiry: onExpiry => store.subscribe(() => isLeadGone() && onExpiry()),
      });
    },
    [saveChange, store, t],
  );
}
