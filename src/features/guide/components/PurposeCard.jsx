import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, FormTextField, IconButton, spacing} from '../../../design-system';
import {Trash2} from '../../../design-system/icons';

export default function PurposeCard({control, index, channel, languages, onChangeText, onRemove}) {
  const {t} = useTranslation('consent');
  const title = t('editor.purpose', {position: index + 1});
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <FormTextField
        control={control}
        name={`consentPurposes.${index}.name`}
        label={t('editor.name')}
        hint={t(`editor.channelHints.${channel}`)}
        enterKeyHint="done"
        onChangeText={onChangeText}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash2}
            label={t('guide:removeNamed', {text: title})}
            onPress={onRemove}
          />
        }
      />
      {languages.map(language => (
        <FormTextField
          key={language}
          multiline
          control={control}
          name={`consentPurposes.${index}.texts.${language}`}
          label={t(`editor.boxIn.${language}`)}
          inputStyle={styles.input}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  input: {minHeight: 92},
});
