import {trigger} from 'react-native-haptic-feedback';
import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test("plays the platform's feedback type within the system's settings", () => {
  haptics.playHaptic('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
