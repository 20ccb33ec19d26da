import {trigger} from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

export const haptics = {
  playHaptic(kind) {
    trigger(FEEDBACK_TYPES[kind], {
      enableVibrateFallback: false,
      ignoreAndroidSystemSettings: false,
    });
  },
};
