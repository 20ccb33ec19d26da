import {setUpTests} from 'react-native-reanimated';

setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, so every bottom sheet logs this on mounting.
const MISSING_NODE_HANDLE_WARNING = "Couldn't find the scrollable node handle id!";
const logWarning = console.warn;
console.warn = (...values) => {
  if (values[0] !== MISSING_NODE_HANDLE_WARNING) {
    logWarning(...values);
  }
};
