import BootSplash from 'react-native-bootsplash';

export const splash = {
  hideSplash: () => BootSplash.hide({fade: true}),
};
