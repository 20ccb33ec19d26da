import {Text} from 'react-native';
import {PlatformContext} from './PlatformContext';

export default function App({platform}) {
  return (
    <PlatformContext.Provider value={platform}>
      <Text>Fairjot</Text>
    </PlatformContext.Provider>
  );
}
