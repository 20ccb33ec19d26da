export {default as CameraAction} from './components/CameraAction';
export {default as ShutterButton} from './components/ShutterButton';
export {default as TorchButton} from './components/TorchButton';
export {useCamera} from './hooks/useCamera';
export {useImageCapture} from './hooks/useImageCapture';
