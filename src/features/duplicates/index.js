export const DuplicateCard = () => null;
export const DuplicateBadge = () => null;
