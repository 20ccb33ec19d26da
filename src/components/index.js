export {default as CameraAction} from './CameraAction';
export {default as CardThumbnail} from './CardThumbnail';
export {default as CharacterCounter} from './CharacterCounter';
export {getScoreTone} from './scoreTone';
export {default as ShutterButton} from './ShutterButton';
export {default as TeamMark} from './TeamMark';
export {default as TorchButton} from './TorchButton';
export {withLead} from './withLead';
export {default as ZoomableCard} from './ZoomableCard';
