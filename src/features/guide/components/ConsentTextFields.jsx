import {createDefaultConsentTexts, LIMITS, sortLanguages} from '@fairjot/domain';
import {Fragment} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {CharacterCounter} from '../../../components';
import {Chip, FormTextField, SectionHeader, Text} from '../../../design-system';
import {Plus} from '../../../design-system/icons';
import {selectTeam} from '../../../sync';

export default function ConsentTextFields({form}) {
  const {t} = useTranslation('consent');
  const team = useSelector(selectTeam);
  const texts = useWatch({control: form.control, name: 'consentTexts'});

  // Each language's text decides which of the other fields are required.
  function revalidateForm() {
    if (form.formState.isSubmitted) {
      form.trigger();
    }
  }

  function insertDefaultText(language) {
    const text = createDefaultConsentTexts(team.name).consent[language];
    form.setValue(`consentTexts.${language}`, text, {shouldDirty: true});
    revalidateForm();
  }

  return (
    <>
      <SectionHeader title={t('editor.text')} />
      <Text variant="bodySmall" color="textSecondary">
        {t('editor.intro')}
      </Text>
      {sortLanguages(team).map(language => (
        <Fragment key={language}>
          <FormTextField
            multiline
            control={form.control}
            name={`consentTexts.${language}`}
            label={t(`editor.textIn.${language}`)}
            placeholder={t('editor.notOffered')}
            onChangeText={revalidateForm}
            inputStyle={texts[language] === '' ? styles.emptyInput : styles.input}
          />
          {texts[language] === '' ? (
            <Chip
              icon={Plus}
              label={t(`editor.insertDefault.${language}`)}
              onPress={() => insertDefaultText(language)}
              style={styles.suggestion}
            />
          ) : (
            <CharacterCounter text={texts[language]} maxLength={LIMITS.consentTextLength} />
          )}
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  input: {minHeight: 140},
  emptyInput: {minHeight: 68},
  suggestion: {alignSelf: 'flex-start'},
});
