export {default as ForwardDraftSheet} from './components/ForwardDraftSheet';
export {default as ForwardSheet} from './components/ForwardSheet';
export {selectCanForward} from './selectors';
