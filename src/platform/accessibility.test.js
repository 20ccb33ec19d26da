import {AccessibilityInfo} from 'react-native';
import {accessibility} from './accessibility';

test.each([true, false])('reports the screen reader state %s', async isEnabled => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(isEnabled);
  expect(await accessibility.isScreenReaderEnabled()).toBe(isEnabled);
});
