export {default as AssignSheet} from './components/AssignSheet';
export {default as FollowUpBadge} from './components/FollowUpBadge';
export {default as FollowUpFields} from './components/FollowUpFields';
export {default as FollowUpSection} from './components/FollowUpSection';
export {default as FollowUpSheet} from './components/FollowUpSheet';
export {default as FollowUpSummaryCard} from './components/FollowUpSummaryCard';
export {getToday} from './getToday';
export {selectDueFollowUpCount, selectOwnFollowUpLeads} from './selectors';
export {useInlineFollowUpForm} from './useInlineFollowUpForm';
