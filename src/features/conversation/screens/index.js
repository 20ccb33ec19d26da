import {ROUTES} from '../../../navigation/routes';
import PhotoCaptureScreen from './PhotoCaptureScreen';
import PhotoGridScreen from './PhotoGridScreen';
import PhotoViewerScreen from './PhotoViewerScreen';
import SignatureScreen from './SignatureScreen';
import SketchScreen from './SketchScreen';
import VoiceMemoScreen from './VoiceMemoScreen';

// These screens use horizontal drags, which iOS would otherwise read as its back gesture.
const WITHOUT_BACK_GESTURE = {gestureEnabled: false};

export const conversationScreens = [
  {name: ROUTES.VOICE_MEMO, component: VoiceMemoScreen},
  {name: ROUTES.PHOTO_CAPTURE, component: PhotoCaptureScreen},
  {name: ROUTES.PHOTO_GRID, component: PhotoGridScreen},
  {name: ROUTES.PHOTO_VIEWER, component: PhotoViewerScreen, options: WITHOUT_BACK_GESTURE},
  {name: ROUTES.SKETCH, component: SketchScreen, options: WITHOUT_BACK_GESTURE},
  {name: ROUTES.SIGNATURE, component: SignatureScreen, options: WITHOUT_BACK_GESTURE},
];
