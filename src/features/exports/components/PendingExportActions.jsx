import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useToast} from '../../../design-system';
import {useMemberName} from '../../../hooks';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {selectMemberId, useSession} from '../../../sync';
import {cancelCrmExport, confirmCrmExport} from '../api';
import DeliveryQuestion from './DeliveryQuestion';

/** Asks about a file whose device reported no outcome, because it was killed or offline. */
export default function PendingExportActions({pendingExport, onAnswered}) {
  const {id, memberId, downloadedAt, leadCount} = pendingExport;
  const {t} = useTranslation('exports');
  const {api} = useSession();
  const {showError} = useToast();
  const {formatDateTime} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const getMemberName = useMemberName();
  const isOwn = useSelector(selectMemberId) === memberId;
  const [isSending, setIsSending] = useState(false);

  async function sendAnswer(sendRequest) {
    setIsSending(true);
    try {
      await sendRequest(api, id);
      onAnswered();
    } catch (error) {
      showError(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return (
    <DeliveryQuestion
      message={t(isOwn ? 'crm.pendingQuestion.own' : 'crm.pendingQuestion.colleague', {
        name: getMemberName(memberId),
        time: formatDateTime(downloadedAt),
        count: leadCount,
      })}
      isDisabled={isSending}
      onConfirm={() => sendAnswer(confirmCrmExport)}
      onDeny={() => sendAnswer(cancelCrmExport)}
    />
  );
}
