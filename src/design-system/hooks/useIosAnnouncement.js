import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Lets VoiceOver read each new non-null `message`, because iOS has no live regions. */
export function useIosAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
