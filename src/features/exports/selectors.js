import {selectLeadById, selectOutboxItems, selectTeam} from '../../sync';

export const selectCrmSettings = state => selectTeam(state).crmSettings;

/** Returns the leads for which `isIncluded` holds and whose changes or files have not been sent. */
export function selectUnsentLeads(state, isIncluded) {
  const leadIds = new Set(selectOutboxItems(state).map(item => item.leadId));
  const leads = new Set([...leadIds].map(leadId => selectLeadById(state, leadId)));
  return [...leads].filter(lead => lead !== null && isIncluded(lead));
}
