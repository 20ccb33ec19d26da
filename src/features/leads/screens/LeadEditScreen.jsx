import {createLead} from '@fairjot/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {withLead} from '../../../components';
import {selectCurrentEventId, selectMemberId} from '../../../sync';
import LeadEditor from '../components/LeadEditor';

const StoredLeadEditor = withLead(LeadEditor);

function NewLeadEditor(props) {
  const eventId = useSelector(selectCurrentEventId);
  const ownerId = useSelector(selectMemberId);
  const [lead] = useState(() =>
    createLead({id: createUuid(), eventId, ownerId, createdAt: new Date().toISOString()}),
  );
  return <LeadEditor {...props} isNew lead={lead} />;
}

export default function LeadEditScreen(props) {
  const leadId = props.route.params?.leadId;
  return leadId ? <StoredLeadEditor key={leadId} {...props} /> : <NewLeadEditor {...props} />;
}
