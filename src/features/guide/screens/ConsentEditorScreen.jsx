import {listConsentErrors, listPurposeRewordings, normalizeParagraphs} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {array, object, string} from 'yup';
import {Banner, FormTextField} from '../../../design-system';
import {ShieldCheck} from '../../../design-system/icons';
import {lineSchema, TeamFieldsForm, urlSchema, withDomainRules} from '../../../forms';
import {selectTeam} from '../../../sync';
import ConsentTextFields from '../components/ConsentTextFields';
import PurposeFields from '../components/PurposeFields';
import {useRewordingSheet} from '../useRewordingSheet';

const createTextsSchema = textSchema => object({de: textSchema, en: textSchema});
const schema = withDomainRules(
  object({
    consentTexts: createTextsSchema(string().transform(normalizeParagraphs)),
    consentPurposes: array(object({name: lineSchema, texts: createTextsSchema(lineSchema)})),
    privacyUrl: urlSchema,
  }),
  listConsentErrors,
);

const formatTexts = texts => Object.values(texts).filter(Boolean).join('\n');
const formatPurpose = ({name, texts}) => `${name}: ${formatTexts(texts)}`;

export default function ConsentEditorScreen() {
  const {t} = useTranslation('consent');
  const [initialPurposes] = useState(useSelector(selectTeam).consentPurposes);
  const {askForNewMeanings, rewordingSheet} = useRewordingSheet();
  const valueFormatters = {
    consentTexts: formatTexts,
    consentPurposes: purposes => [purposes].flat().map(formatPurpose).join('\n'),
    isDoubleOptIn: isEnabled => t(isEnabled ? 'yes' : 'no'),
    privacyUrl: url => url,
  };

  async function prepareValues(values, savedValues) {
    // A purpose that another admin has just removed still has signatures.
    const signedPurposes = [...savedValues.consentPurposes, ...initialPurposes];
    const newMeaningIds = await askForNewMeanings(
      listPurposeRewordings(signedPurposes, values.consentPurposes),
    );
    const assignId = purpose =>
      newMeaningIds.includes(purpose.id) ? {...purpose, id: createUuid()} : purpose;
    return newMeaningIds && {...values, consentPurposes: values.consentPurposes.map(assignId)};
  }

  const renderFields = form => (
    <>
      <ConsentTextFields form={form} />
      <FormTextField
        control={form.control}
        name="privacyUrl"
        type="url"
        label={t('editor.privacyUrl')}
        hint={t('editor.privacyUrlHint')}
      />
      <PurposeFields form={form} />
      <Banner tone="neutral" icon={ShieldCheck} message={t('editor.signaturesStay')} />
      {rewordingSheet}
    </>
  );

  return (
    <TeamFieldsForm
      title={t('editor.title')}
      savedMessage={t('editor.saved')}
      schema={schema}
      fieldLabels={{
        consentTexts: t('editor.text'),
        consentPurposes: t('editor.purposes'),
        isDoubleOptIn: t('editor.doubleOptIn'),
        privacyUrl: t('editor.privacyUrl'),
      }}
      formatValue={(field, value) => valueFormatters[field](value)}
      prepareValues={prepareValues}
      renderFields={renderFields}
    />
  );
}
