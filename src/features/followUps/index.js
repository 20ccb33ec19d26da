export const FollowUpSection = () => null;
export const FollowUpBadge = () => null;
export const FollowUpSummaryCard = () => null;
export const FollowUpSheet = () => null;
