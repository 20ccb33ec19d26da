import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {object} from 'yup';
import {CharacterCounter} from '../../../components';
import {Banner, FormTextField, Text} from '../../../design-system';
import {ShieldCheck} from '../../../design-system/icons';
import {createParagraphsSchema, TeamFieldsForm} from '../../../forms';

const schema = object({
  consentTexts: object({en: createParagraphsSchema(LIMITS.consentTextLength)}),
});

export default function ConsentEditorScreen() {
  const {t} = useTranslation('guide');

  const renderFields = form => (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('consent.intro')}
      </Text>
      <FormTextField
        control={form.control}
        name="consentTexts.en"
        label={t('consent.title')}
        isLabelHidden
        multiline
        inputStyle={styles.input}
      />
      <CharacterCounter text={form.watch('consentTexts.en')} maxLength={LIMITS.consentTextLength} />
      <Banner tone="neutral" icon={ShieldCheck} message={t('consent.signaturesStay')} />
    </>
  );

  return (
    <TeamFieldsForm
      title={t('consent.title')}
      savedMessage={t('consent.saved')}
      schema={schema}
      fieldLabels={{consentTexts: t('consent.title')}}
      renderFields={renderFields}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 220},
});
