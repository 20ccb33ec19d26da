import {LIMITS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {object} from 'yup';
import {saveTeamFields} from '../../../api/saveTeamFields';
import {CharacterCounter} from '../../../components';
import {Banner, FormTextField, Text} from '../../../design-system';
import {ShieldCheck} from '../../../design-system/icons';
import {createParagraphsSchema, SettingsForm} from '../../../forms';
import {selectTeam, useSession} from '../../../sync';

const schema = object({consentText: createParagraphsSchema(LIMITS.consentTextLength)});

export default function ConsentEditorScreen() {
  const {t} = useTranslation('guide');
  const session = useSession();
  const {consentText} = useSelector(selectTeam);

  const renderFields = form => (
    <>
      <Text variant="bodySmall" color="textSecondary">
        {t('consent.intro')}
      </Text>
      <FormTextField
        control={form.control}
        name="consentText"
        label={t('consent.title')}
        isLabelHidden
        multiline
        inputStyle={styles.input}
      />
      <CharacterCounter text={form.watch('consentText')} maxLength={LIMITS.consentTextLength} />
      <Banner tone="primary" icon={ShieldCheck} message={t('consent.signaturesStay')} />
    </>
  );

  return (
    <SettingsForm
      title={t('consent.title')}
      savedMessage={t('consent.saved')}
      schema={schema}
      defaultValues={{consentText}}
      onSave={values => saveTeamFields(session, values)}
      renderFields={renderFields}
    />
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 220},
});
