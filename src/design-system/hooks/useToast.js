import {useMemo} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {usePlatform} from '../../app/PlatformContext';

const SHORT_VISIBILITY_MS = 2500;
const LONG_VISIBILITY_MS = 6000;

/** Each function takes `(message, {actionLabel, onAction}?)` and plays the matching haptic. */
export function useToast() {
  const {haptics} = usePlatform();
  return useMemo(() => {
    function showToast(type, haptic, message, action) {
      haptics.playHaptic(haptic);
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show({
        type,
        text1: message,
        props: {...action},
        visibilityTime: action || type === 'error' ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
      });
    }
    return {
      showSuccess: (message, action) => showToast('success', 'success', message, action),
      showError: (message, action) => showToast('error', 'error', message, action),
      showInfo: (message, action) => showToast('info', 'selection', message, action),
    };
  }, [haptics]);
}
