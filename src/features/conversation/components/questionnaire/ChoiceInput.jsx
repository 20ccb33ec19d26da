import {getAnswerOptions} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OptionRow, spacing, Text} from '../../../../design-system';
import {formatAnswerValue} from '../../answers';

/** The options of a single, multi or yesno question. Pressing a selected option clears it. */
export default function ChoiceInput({question, selectedOptions, onChange}) {
  const {t} = useTranslation('conversation');
  const isMultiple = question.type === 'multi';
  const retiredOptions = selectedOptions.filter(option => option.isRetired);
  const options = [...getAnswerOptions(question), ...retiredOptions];
  const isSelected = option => selectedOptions.some(({id}) => id === option.id);

  function toggleOption(toggledOption) {
    const selection = options.filter(option =>
      option === toggledOption ? !isSelected(option) : isMultiple && isSelected(option),
    );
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
          key={String(option.id)}
          role={isMultiple ? 'checkbox' : 'radio'}
          label={formatAnswerValue(option.label, t)}
          description={option.isRetired ? t('questionnaire.retiredOption') : undefined}
          isSelected={isSelected(option)}
          isRepeatable={isMultiple}
          onPress={() => toggleOption(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.md},
});
