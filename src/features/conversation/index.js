export const ConversationActions = () => null;
export const ConversationSections = () => null;
export const ConsentBadge = () => null;
