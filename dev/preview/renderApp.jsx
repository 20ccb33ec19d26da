import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import App from '../../src/app/App';
import {setCameraImage} from './adapters/cameraImage';
import {openLink} from './adapters/links';
import {createBrowserPlatform} from './createBrowserPlatform';
import {setDeviceSetting} from './deviceSettings';

// BottomSheetTextInput calls this function, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

// The end-to-end tests operate the simulated phone through this object.
window.previewControls = {setDeviceSetting, setCameraImage, openLink};

document.body.classList.add('device-screen');

// A phone has its fonts before the first render, so text is never measured in a fallback font.
await Promise.all([...document.fonts].map(font => font.load()));

const platform = createBrowserPlatform({apiUrl: import.meta.env.VITE_API_URL});
createRoot(document.getElementById('root')).render(<App platform={platform} />);
