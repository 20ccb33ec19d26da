export {default as CameraAction} from './components/CameraAction';
export {default as ShutterButton} from './components/ShutterButton';
export {useCamera} from './hooks/useCamera';
