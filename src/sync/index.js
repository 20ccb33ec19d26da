export {getAttachedMediaId, removeSupersededValues} from './operationRules';
export {useSession} from './SessionContext';
export * from './state/draftSelectors';
export * from './state/leadSelectors';
export * from './state/optOutSelectors';
export * from './state/outboxSelectors';
export * from './state/teamSelectors';
export {useEventGuide} from './useEventGuide';
export {useMediaUri} from './useMediaUri';
