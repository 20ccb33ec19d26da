import {getAttachedMediaId} from './operationRules';

/** Counts a change and the file that it attaches once, as the user sees them. */
export function listChangeItems(outboxItems) {
  const attachedIds = new Set(
    outboxItems.map(({operation}) => operation && getAttachedMediaId(operation)),
  );
  return outboxItems.filter(item => item.operation || !attachedIds.has(item.id));
}
