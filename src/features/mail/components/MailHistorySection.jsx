import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, SectionHeader} from '../../../design-system';
import MailHistoryRow from './MailHistoryRow';

function HistoryCard({lead, title, mails}) {
  if (mails.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={title} />
      {[...mails].reverse().map((mail, index) => (
        <Fragment key={mail.id}>
          {index > 0 && <Divider />}
          <MailHistoryRow lead={lead} mail={mail} />
        </Fragment>
      ))}
    </Card>
  );
}

export default function MailHistorySection({lead}) {
  const {t} = useTranslation('mail');
  return (
    <>
      <HistoryCard lead={lead} title={t('history.title')} mails={lead.sentMails} />
      <HistoryCard lead={lead} title={t('forwarding:history.title')} mails={lead.forwards} />
    </>
  );
}
