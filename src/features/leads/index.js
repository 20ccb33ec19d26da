export {withLead} from './components/withLead';
export {default as ZoomableCard} from './components/ZoomableCard';
export {useFocusedSelector} from './hooks/useFocusedSelector';
export {useLeadName} from './hooks/useLeadName';
export {useMemberName} from './hooks/useMemberName';
export {useRefresh} from './hooks/useRefresh';
export {useSaveChange} from './hooks/useSaveChange';
export {getScoreTone} from './scoreTone';
