// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import App from './src/app/App';
import {createNativePlatform, waitForBackgroundWork} from './src/platform';

const platform = createNativePlatform();

function NativeApp() {
  return createElement(App, {platform});
}

AppRegistry.registerComponent(appName, () => NativeApp);
AppRegistry.registerHeadlessTask('BackgroundWork', () => waitForBackgroundWork);
