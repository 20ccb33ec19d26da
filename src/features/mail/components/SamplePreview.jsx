import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SectionHeader} from '../../../design-system';
import {selectCurrentMember} from '../../../sync';
import {mergeTemplate} from '../mergeTemplate';
import MailPreview from './MailPreview';

const SAMPLE_CONTACT = {firstName: 'Jana', lastName: 'Köhler', company: 'Nordwerk GmbH'};

/** A template's preview for the editors, which have no lead. */
export default function SamplePreview({template, footer}) {
  const {t} = useTranslation('mail');
  const {displayName} = useSelector(selectCurrentMember);
  return (
    <>
      <SectionHeader title={t('preview.title')} detail={t('preview.sample')} />
      <MailPreview {...mergeTemplate(template, SAMPLE_CONTACT, displayName)} footer={footer} />
    </>
  );
}
