export {default as TeamLogo} from './components/TeamLogo';
