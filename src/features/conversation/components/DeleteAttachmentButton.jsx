import {canDeleteAttachment} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectActor} from '../../../sync';
import {useConversationChanges} from '../hooks/useConversationChanges';
import DeleteButton from './DeleteButton';

/** Renders nothing for a member who may not delete `attachment`. */
export default function DeleteAttachmentButton({lead, attachment, variant}) {
  const {t} = useTranslation('consent');
  const actor = useSelector(selectActor);
  const {deleteAttachment} = useConversationChanges(lead.id);
  if (!canDeleteAttachment(lead, attachment, actor)) {
    return null;
  }
  const hasRefusal = attachment.purposes?.some(({isTicked}) => !isTicked);
  return (
    <DeleteButton
      kind={attachment.kind}
      variant={variant}
      notice={hasRefusal && t('status.refusalStays')}
      onDelete={() => deleteAttachment(attachment.id)}
    />
  );
}
