import {createLead} from '@fairjot/domain';
import {useState} from 'react';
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
  const [lead] = useState(() => ({
    ...createLead({id: createUuid(), eventId, ownerId, createdAt: new Date().toISOString()}),
    ...(colleague && {
      eventId: colleague.eventId,
      company: colleague.company,
      conversationIds: [colleague.id],
    }),
  }));
  return <LeadEditor {...props} isNew lead={lead} />;
}

export default function LeadEditScreen(props) {
  const leadId = props.route.params?.leadId;
  return leadId ? <StoredLeadEditor key={leadId} {...props} /> : <NewLeadEditor {...props} />;
}
