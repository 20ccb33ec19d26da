import {createLead} from '@fairjot/domain';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {selectCurrentEventId, selectLeadById, selectMemberId} from '../../../sync';
import LeadEditor from '../components/LeadEditor';

const StoredLeadEditor = withLead(LeadEditor);

function NewLeadEditor(props) {
  const eventId = useSelector(selectCurrentEventId);
  const ownerId = useSelector(selectMemberId);
  const colleagueId = props.route.params?.colleagueId;
  const colleague = useSelector(state => colleagueId && selectLeadById(state, colleagueId));
  const [emptyLead] = useState(() => ({
    ...createLead({id: createUuid(), eventId, ownerId, createdAt: new Date().toISOString()}),
    ...(colleague && {
      eventId: colleague.eventId,
      conversationIds: [colleague.id],
    }),
  }));
  // The first person's card can be read while the form is open.
  const company = colleague?.company ?? '';
  const lead = useMemo(() => ({...emptyLead, company}), [emptyLead, company]);
  return <LeadEditor {...props} isNew lead={lead} />;
}

export default function LeadEditScreen(props) {
  const leadId = props.route.params?.leadId;
  return leadId ? <StoredLeadEditor key={leadId} {...props} /> : <NewLeadEditor {...props} />;
}
