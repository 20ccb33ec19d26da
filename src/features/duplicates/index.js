export const DuplicateCard = () => null;
export const DuplicateBadge = () => null;
export {selectDuplicate} from './selectors';
