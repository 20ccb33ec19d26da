import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {usePlatform} from '../../contexts';

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 6000;

/**
 * Each function takes `(message, options?)` and plays the matching haptic. The options are
 * `actionLabel` with `onAction`, `position` and `subscribeToExpiry`.
 * `position` is 'top' or 'bottom'. Pass 'bottom' when an open sheet or keyboard is about to close.
 * `subscribeToExpiry(hide)` can end the toast early, and returns a function that unsubscribes.
 */
export function useToast() {
  const {haptics} = usePlatform();
  return useMemo(() => {
    function showToast(type, haptic, message, {position, ...props} = {}) {
      haptics.playHaptic(haptic);
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show({
        type,
        text1: message,
        props,
        ...(position && {position}),
        visibilityTime:
          props.onAction || type === 'error' ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
      });
    }
    return {
      showSuccess: (message, options) => showToast('success', 'success', message, options),
      showError: (message, options) => showToast('error', 'error', message, options),
      showInfo: (message, options) => showToast('info', 'selection', message, options),
    };
  }, [haptics]);
}
