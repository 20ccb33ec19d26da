export {default as CardThumbnail} from './components/CardThumbnail';
export {default as ScoreBadge} from './components/ScoreBadge';
export {withLead} from './components/withLead';
export {default as ZoomableCard} from './components/ZoomableCard';
export {useFocusedSelector} from './hooks/useFocusedSelector';
export {useLeadName} from './hooks/useLeadName';
export {useMemberName} from './hooks/useMemberName';
export {useRefresh} from './hooks/useRefresh';
export {getScoreTone} from './scoreTone';
