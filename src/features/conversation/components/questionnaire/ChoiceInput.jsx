import {getAnswerOptions} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OptionRow, spacing, Text} from '../../../../design-system';
import {formatAnswerValue} from '../../answers';

/** The options of a single, multi or yesno question. Pressing a selected option clears it. */
export default function ChoiceInput({question, value, onChange}) {
  const {t} = useTranslation('conversation');
  const isMultiple = question.type === 'multi';
  const guideOptions = getAnswerOptions(question);
  const selectedOptions = value === null ? [] : [value].flat();
  const retiredOptions = selectedOptions.filter(option => !guideOptions.includes(option));
  const options = [...guideOptions, ...retiredOptions];

  function toggleOption(toggledOption) {
    if (!isMultiple) {
      onChange(toggledOption === value ? null : toggledOption);
      return;
    }
    const selection = options.filter(option => {
      const isSelected = selectedOptions.includes(option);
      return option === toggledOption ? !isSelected : isSelected;
    });
    onChange(selection.length > 0 ? selection : null);
  }

  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={question.text}
      style={styles.options}>
      {isMultiple && (
        <Text variant="bodySmall" color="textSecondary">
          {t('questionnaire.multipleHint')}
        </Text>
      )}
      {options.map(option => (
        <OptionRow
          key={String(option)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={formatAnswerValue(option, t)}
          description={
            retiredOptions.includes(option) ? t('questionnaire.retiredOption') : undefined
          }
          isSelected={selectedOptions.includes(option)}
          onPress={() => toggleOption(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
});
