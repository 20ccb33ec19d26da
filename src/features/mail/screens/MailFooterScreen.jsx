import {LIMITS} from '@fairjot/domain';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {FormTextField} from '../../../design-system';
import {createParagraphsSchema, TeamFieldsForm, urlSchema} from '../../../forms';
import {selectTemplates} from '../../../sync';
import SamplePreview from '../components/SamplePreview';

const schema = object({
  mailFooter: createParagraphsSchema(LIMITS.mailFooterLength, {isOptional: true}),
  privacyUrl: urlSchema,
});

function FooterFields({form}) {
  const {t} = useTranslation('mail');
  const [template = {subject: '', body: ''}] = useSelector(selectTemplates);
  const footer = useWatch({control: form.control});
  return (
    <>
      <FormTextField
        multiline
        control={form.control}
        name="mailFooter"
        label={t('footer.company')}
        hint={t('footer.companyHint')}
      />
      <FormTextField
        control={form.control}
        name="privacyUrl"
        type="url"
        label={t('footer.privacyUrl')}
        hint={t('footer.privacyUrlHint')}
        {...form.submitProps}
      />
      <SamplePreview template={template} footer={footer} />
    </>
  );
}

export default function MailFooterScreen() {
  const {t} = useTranslation('mail');
  return (
    <TeamFieldsForm
      title={t('footer.title')}
      savedMessage={t('footer.saved')}
      schema={schema}
      fieldLabels={{mailFooter: t('footer.company'), privacyUrl: t('footer.privacyUrl')}}
      renderFields={form => <FooterFields form={form} />}
    />
  );
}
