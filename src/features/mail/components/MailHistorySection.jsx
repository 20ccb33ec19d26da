import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Divider, SectionHeader} from '../../../design-system';
import MailHistoryRow from './MailHistoryRow';

export default function MailHistorySection({lead}) {
  const {t} = useTranslation('mail');
  if (lead.sentMails.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={t('history.title')} />
      {[...lead.sentMails].reverse().map((mail, index) => (
        <Fragment key={mail.id}>
          {index > 0 && <Divider />}
          <MailHistoryRow lead={lead} mail={mail} />
        </Fragment>
      ))}
    </Card>
  );
}
