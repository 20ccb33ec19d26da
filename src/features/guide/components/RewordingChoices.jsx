import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, OptionRow, spacing, Text} from '../../../design-system';

const MEANINGS = ['corrected', 'new'];

function RewordingChoice({rewording: {kind, before, after}, meaning, onChange}) {
  const {t} = useTranslation('guide');
  return (
    <View role="radiogroup" aria-label={after} style={styles.choice}>
      <View accessible>
        <Text variant="subheading">{after}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('staleSave.before', {text: before})}
        </Text>
      </View>
      {MEANINGS.map(value => (
        <OptionRow
          key={value}
          label={t(value === 'new' ? `rewording.${kind}.new` : 'rewording.corrected')}
          description={t(`rewording.${kind}.${value}Hint`)}
          isSelected={meaning === value}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

/** Nothing is preselected, because either default would misstate some answers. */
export default function RewordingChoices({rewordings, onConfirm}) {
  const {t} = useTranslation('guide');
  const [meaningsByIndex, setMeaningsByIndex] = useState({});
  // A new question has no answers yet, so the wording of its options is free.
  const isNewQuestion = rewordings[0].kind === 'question' && meaningsByIndex[0] === 'new';
  const openRewordings = isNewQuestion ? rewordings.slice(0, 1) : rewordings;
  const newMeanings = openRewordings.filter((_, index) => meaningsByIndex[index] === 'new');

  return (
    <>
      {openRewordings.map((rewording, index) => (
        <RewordingChoice
          key={rewording.id}
          rewording={rewording}
          meaning={meaningsByIndex[index]}
          onChange={meaning => setMeaningsByIndex(meanings => ({...meanings, [index]: meaning}))}
        />
      ))}
      <Button
        label={t('rewording.confirm')}
        isDisabled={openRewordings.some((_, index) => !meaningsByIndex[index])}
        onPress={() => onConfirm(newMeanings.map(({id}) => id))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choice: {gap: spacing.sm, marginBottom: spacing.sm},
});
