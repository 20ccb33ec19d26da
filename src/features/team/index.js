export {default as OwnTargetCard} from './components/OwnTargetCard';
