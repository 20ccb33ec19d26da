import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';
import DiscardChangesSheet from '../components/DiscardChangesSheet';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true.
 * Render `guardSheet`, and call `allowLeave()` before navigating away after a save.
 * `sheetProps` overrides the ConfirmSheet's text.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges, sheetProps = {}) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function allowLeave() {
    isLeaveAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const guardSheet = (
    <DiscardChangesSheet
      {...sheetProps}
      isOpen={blockedAction !== null}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
  return {guardSheet, allowLeave};
}
