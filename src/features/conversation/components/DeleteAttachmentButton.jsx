import {canDeleteAttachment} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {selectActor} from '../../../sync';
import {useConversationChanges} from '../hooks/useConversationChanges';
import DeleteButton from './DeleteButton';

/** Renders nothing for a member who may not delete `attachment`. */
export default function DeleteAttachmentButton({lead, attachment, variant}) {
  const actor = useSelector(selectActor);
  const {deleteAttachment} = useConversationChanges(lead.id);
  if (!canDeleteAttachment(lead, attachment, actor)) {
    return null;
  }
  return (
    <DeleteButton
      kind={attachment.kind}
      variant={variant}
      onDelete={() => deleteAttachment(attachment.id)}
    />
  );
}
