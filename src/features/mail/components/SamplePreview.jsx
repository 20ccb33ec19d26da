import {mergeTemplate} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {SectionHeader} from '../../../design-system';
import {selectCurrentEvent, selectCurrentMember, selectMaterials} from '../../../sync';
import MailPreview from './MailPreview';

const SAMPLE_CONTACT = {
  salutation: 'ms',
  academicTitle: 'Dr.',
  firstName: 'Jana',
  lastName: 'Köhler',
  company: 'Nordwerk GmbH',
};

/** A template's preview for the editors, which have no lead. */
export default function SamplePreview({template, footer}) {
  const {t} = useTranslation('mail');
  const sender = useSelector(selectCurrentMember);
  const eventName = useSelector(selectCurrentEvent)?.name;
  const materials = useSelector(selectMaterials);
  const {subject, body} = mergeTemplate(template, {contact: SAMPLE_CONTACT, sender, eventName});
  return (
    <>
      <SectionHeader title={t('preview.title')} detail={t('preview.sample')} />
      <MailPreview
        subject={subject}
        body={body}
        language={template.language}
        materials={materials.filter(({id}) => template.materialIds?.includes(id))}
        footer={footer}
      />
    </>
  );
}
