import {AccessibilityInfo} from 'react-native';

export const accessibility = {
  /** Resolves to true while VoiceOver or TalkBack is on. */
  isScreenReaderEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
};
