import {selectLeadById} from './leadSelectors';
import {selectCurrentEventId} from './teamSelectors';

function isEditable(state, {form, targetId}) {
  return form === 'newLead'
    ? targetId === selectCurrentEventId(state)
    : selectLeadById(state, targetId)?.deleted === false;
}

/** Returns `{key, form, targetId}` of the next draft that an earlier session left, or null. */
export function selectRestoredDraft(state) {
  return state.session.restoredDrafts.find(draft => isEditable(state, draft)) ?? null;
}
