import BootSplash from 'react-native-bootsplash';
import {splash} from './splash';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('fades the launch screen out', async () => {
  await splash.hideSplash();
  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
