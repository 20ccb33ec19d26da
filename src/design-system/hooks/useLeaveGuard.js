import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Blocks the action that would remove the screen while `isEnabled` is true, until the caller calls
 * `confirmLeave` or `cancelLeave`. After `allowLeave()` it blocks nothing. With `saveChanges`, it
 * calls that first and blocks only if the result resolves to false.
 */
export function useLeaveGuard(isEnabled, saveChanges) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, async ({data: {action}}) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(action);
    } else if (!saveChanges || !(await saveChanges())) {
      setBlockedAction(action);
    } else if (navigation.isFocused()) {
      // A second tap on Back during the save must not remove the previous screen too.
      navigation.dispatch(action);
    }
  });

  return {
    isBlocking: blockedAction !== null,
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
    cancelLeave: () => setBlockedAction(null),
    confirmLeave() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
