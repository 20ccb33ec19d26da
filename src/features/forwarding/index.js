export {default as ForwardSheet} from './components/ForwardSheet';
export {selectCanForward} from './selectors';
