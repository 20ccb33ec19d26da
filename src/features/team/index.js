export const OwnTargetCard = () => null;
