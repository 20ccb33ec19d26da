import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card, SectionHeader, Text} from '../../../design-system';
import {useFieldFormatter} from '../../../hooks';
import {useFormatters} from '../../../i18n';

function getReplacedValues(note) {
  if (note.kind === 'merge') {
    return note.discardedValues;
  }
  const {field, losingValue, winningValue, isResolved} = note.conflict ?? {};
  return isResolved ? [{field, value: losingValue, winningValue}] : [];
}

/** Lists the values that a resolved conflict or a merge has put in notes. */
export default function ReplacedValuesSection({lead}) {
  const {t} = useTranslation('sync');
  const {formatDateTime} = useFormatters();
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const entries = lead.notes.flatMap(note =>
    getReplacedValues(note).map(entry => ({...entry, note})),
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card>
      <SectionHeader title={t('replacedValues.title')} />
      {entries.map(({field, value, winningValue, note}) => (
        <View key={`${note.id}/${field}`}>
          <Text variant="caption" color="textSecondary">
            {getFieldLabel(field, value, winningValue)} ·{' '}
            {t(`replacedValues.${note.kind}`, {time: formatDateTime(note.createdAt)})}
          </Text>
          <Text selectable>{formatFieldValue(field, value)}</Text>
        </View>
      ))}
    </Card>
  );
}
