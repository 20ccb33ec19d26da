export {useOwnProgressText} from './hooks/useOwnProgressText';
export {selectMembersByName} from './selectors';
