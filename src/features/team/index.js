export {useOwnProgressText} from './hooks/useOwnProgressText';
export {selectCanSeeMemberFigures, selectMembersByName} from './selectors';
