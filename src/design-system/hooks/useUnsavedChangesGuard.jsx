import DiscardChangesSheet from '../components/DiscardChangesSheet';
import {useLeaveGuard} from './useLeaveGuard';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true. With `saveChanges`, it asks
 * only if that resolves to false. `sheetProps` overrides the ConfirmSheet's text.
 * Render `guardSheet`, and call `allowLeave()` before navigating away after a save.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges, {saveChanges, ...sheetProps} = {}) {
  const guard = useLeaveGuard(hasUnsavedChanges, saveChanges);

  const guardSheet = (
    <DiscardChangesSheet
      {...sheetProps}
      isOpen={guard.isBlocking}
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
  return {guardSheet, allowLeave: guard.allowLeave};
}
