export {default as TeamMark} from './components/TeamMark';
