export {selectEventsWithGuide} from './selectors';
