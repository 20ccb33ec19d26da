import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useToast} from '../../../design-system';
import {useErrorMessage} from '../../../i18n';
import {useSession} from '../../../sync';

const CONTENT_PROPERTIES = [
  'templateId',
  'templateName',
  'language',
  'materialIds',
  'hasSenderCard',
  'subject',
  'body',
  'personalSentence',
  'senderDetails',
];

/** Actions on a lead's queued mails. Each resolves to true when saved, and shows a toast. */
export function useQueuedMailActions(lead) {
  const {t} = useTranslation('mail');
  const session = useSession();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const createChange = (op, payload) => ({op, leadId: lead.id, payload});

  async function replaceMails(mails, newChanges, successMessage) {
    try {
      const cancellations = mails.map(({id}) => createChange('mail.cancel', {mailId: id}));
      await session.saveChanges([...cancellations, ...newChanges]);
    } catch (error) {
      toast.showError(getErrorMessage(error));
      return false;
    }
    toast.showSuccess(successMessage);
    return true;
  }

  function createCopyChange(mail) {
    const content = Object.fromEntries(CONTENT_PROPERTIES.map(name => [name, mail[name]]));
    return createChange('mail.send', {...content, mailId: createUuid(), toEmail: lead.email});
  }

  return {
    cancelMails: mails => replaceMails(mails, [], t('queued.cancelled')),
    readdressMails: mails =>
      replaceMails(
        mails,
        mails.map(createCopyChange),
        t('queued.readdressed', {email: lead.email}),
      ),
  };
}
