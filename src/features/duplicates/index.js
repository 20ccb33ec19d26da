export {default as DuplicateBadge} from './components/DuplicateBadge';
export {default as DuplicateCard} from './components/DuplicateCard';
export {selectDuplicate} from './selectors';
