import {useTranslation} from 'react-i18next';
import {ListGroup, SectionHeader} from '../../../design-system';
import MailHistoryRow from './MailHistoryRow';

export default function MailHistorySection({lead}) {
  const {t} = useTranslation('mail');
  if (lead.sentMails.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('history.title')} />
      <ListGroup>
        {[...lead.sentMails].reverse().map(mail => (
          <MailHistoryRow key={mail.id} lead={lead} mail={mail} />
        ))}
      </ListGroup>
    </>
  );
}
