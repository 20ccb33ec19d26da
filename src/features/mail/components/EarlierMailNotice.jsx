import {isOutgoingMail} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {MailCheck} from '../../../design-system/icons';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectMemberId} from '../../../sync';
import {selectMailsToAddress} from '../selectors';

/** Says who has already mailed the lead's address at this event, also through another lead. */
export default function EarlierMailNotice({lead}) {
  const {t} = useTranslation('mail');
  const {formatDateTime} = useFormatters();
  const getMemberName = useMemberName();
  const memberId = useSelector(selectMemberId);
  const mails = useSelector(state => selectMailsToAddress(state, lead));
  const outgoingMails = mails.filter(isOutgoingMail);
  // A colleague's mail comes first, since the user is less likely to know of it.
  const mail = outgoingMails.find(({sentBy}) => sentBy !== memberId) ?? outgoingMails[0];
  if (!mail) {
    return null;
  }
  const key = mail.sentBy === memberId ? 'compose.mailedBySelf' : 'compose.mailedByColleague';
  const values = {name: getMemberName(mail.sentBy), time: formatDateTime(mail.createdAt)};
  return <Banner icon={MailCheck} message={t(key, values)} />;
}
