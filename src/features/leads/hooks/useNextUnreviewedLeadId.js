import {useSelector} from 'react-redux';
import {selectEventLeads} from '../../../sync';

function selectNextUnreviewedLeadId(state, {id, eventId, ownerId}) {
  const [nextLead] = selectEventLeads(state, eventId)
    .filter(lead => !lead.isReviewed && lead.ownerId === ownerId && lead.id !== id)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return nextLead?.id;
}

/** Returns the id of the newest other unreviewed scan by `lead`'s owner, if `isEnabled`. */
export function useNextUnreviewedLeadId(lead, isEnabled) {
  return useSelector(state => (isEnabled ? selectNextUnreviewedLeadId(state, lead) : undefined));
}
