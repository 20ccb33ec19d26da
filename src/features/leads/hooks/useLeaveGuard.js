import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef, useState} from 'react';

/**
 * Holds back the action that would close the screen while `isEnabled` is true. Unlike
 * `useUnsavedChangesGuard`, it leaves the question and its answers to the caller.
 */
export function useLeaveGuard(isEnabled) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({data}) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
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
