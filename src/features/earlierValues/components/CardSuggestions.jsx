import {getFieldValue, listCardSuggestions} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Row} from '../../../design-system';
import {IdCard} from '../../../design-system/icons';
import {useFieldFormatter} from '../../../hooks';
import {useResolution} from '../useResolution';
import ChoiceCard from './ChoiceCard';
import ValueRow from './ValueRow';

/** Offers the values that were read from a card photo and differ from the lead's. */
export default function CardSuggestions({lead, hiddenFields = []}) {
  const {t} = useTranslation('earlierValues');
  const resolveValues = useResolution(lead);
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const suggestions = listCardSuggestions(lead)
    .filter(({field}) => !hiddenFields.includes(field))
    .reverse();
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <ChoiceCard
      icon={IdCard}
      tone="warning"
      title={t('suggestions.title')}
      message={t('suggestions.message')}>
      {suggestions.map(suggestion => {
        const {id, field, value} = suggestion;
        return (
          <ValueRow
            key={id}
            caption={getFieldLabel(field)}
            value={value}
            detail={t('suggestions.current', {
              value: formatFieldValue(field, getFieldValue(lead, field)),
            })}
            actionLabel={t('suggestions.use')}
            onChoose={() => resolveValues([suggestion], 'restore')}
          />
        );
      })}
      <Row isWrapping>
        <Button
          size="small"
          variant="secondary"
          label={t('suggestions.keep')}
          onPress={() => resolveValues(suggestions, 'keep')}
          style={styles.button}
        />
        {suggestions.length > 1 && (
          <Button
            size="small"
            variant="secondary"
            label={t('suggestions.useAll')}
            onPress={() => resolveValues(suggestions, 'restore')}
            style={styles.button}
          />
        )}
      </Row>
    </ChoiceCard>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
