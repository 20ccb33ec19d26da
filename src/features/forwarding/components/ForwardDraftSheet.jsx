import {shallowEqual, useSelector} from 'react-redux';
import {useDraft} from '../../../hooks';
import {selectLeadById} from '../../../sync';
import ForwardSheet from './ForwardSheet';

/** Two of `leadIds` can have been merged into one lead. */
function selectLiveLeads(state, leadIds) {
  const leads = leadIds.map(leadId => selectLeadById(state, leadId));
  return [...new Set(leads)].filter(lead => lead && !lead.deleted);
}

/** Reopens the forward whose draft belongs to `leadId`, with those of its leads that remain. */
export default function ForwardDraftSheet({leadId, ...props}) {
  const {restoredDraft} = useDraft('forward', leadId);
  const leads = useSelector(
    state => selectLiveLeads(state, restoredDraft?.values.leadIds ?? []),
    shallowEqual,
  );
  return leads.length > 0 && <ForwardSheet leads={leads} {...props} />;
}
