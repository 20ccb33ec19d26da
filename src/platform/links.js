import {Linking} from 'react-native';

export const links = {
  /** Calls `listener(url)` with the link that launched the app, and with each later one. */
  subscribe(listener) {
    Linking.getInitialURL().then(url => url && listener(url));
    const subscription = Linking.addEventListener('url', ({url}) => listener(url));
    return () => subscription.remove();
  },
};
