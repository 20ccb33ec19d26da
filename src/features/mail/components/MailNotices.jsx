import {findUnresolvedMailFailure, listMisaddressedMails} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../../design-system';
import {Clock} from '../../../design-system/icons';
import {selectMemberId} from '../../../sync';
import MailFailureNotice from './MailFailureNotice';
import MisaddressedMailSheet from './MisaddressedMailSheet';

/** The lead's mails that need a decision, for the top of Lead detail. */
export default function MailNotices({lead}) {
  const {t} = useTranslation('mail');
  const memberId = useSelector(selectMemberId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const failedMail = findUnresolvedMailFailure(lead);
  const count = listMisaddressedMails(lead, memberId).length;
  return (
    <>
      {failedMail && <MailFailureNotice lead={lead} mail={failedMail} />}
      {count > 0 && (
        <Banner
          icon={Clock}
          message={t('queued.title', {count})}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <MisaddressedMailSheet
        lead={lead}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
