import {getAnswerField, getRatingField} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, Text, useTheme} from '../../../design-system';
import {useFieldFormatter} from '../../../hooks';

/** Returns the `[field key, value]` pairs that the user entered with `operation`. */
function listFieldValues({op, payload}) {
  switch (op) {
    case 'lead.create':
    case 'lead.update':
      return Object.entries(payload.fields).filter(
        ([field, value]) => field !== 'isReviewed' && (field !== 'isFollowUpDone' || value),
      );
    case 'answer.set':
      return [[getAnswerField(payload.questionId), payload]];
    case 'rating.set':
      return [[getRatingField(payload.criterionId), payload]];
    default:
      return [];
  }
}

/** Shows what discarding the outbox item `item` would delete. */
export default function ChangeValues({item: {operation}}) {
  const {t} = useTranslation('sync');
  const {colors} = useTheme();
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  if (!operation) {
    return null;
  }
  const rows =
    operation.op === 'note.add'
      ? [{label: t('operations.note.add'), text: operation.payload.text}]
      : listFieldValues(operation).map(([field, value]) => ({
          label: getFieldLabel(field, value),
          text: formatFieldValue(field, value),
        }));

  return (
    rows.length > 0 && (
      <View style={[styles.list, {backgroundColor: colors.background}]}>
        {rows.map(({label, text}) => (
          <View key={label}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <Text selectable variant="bodySmall">
              {text}
            </Text>
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm, padding: spacing.md, borderRadius: radius.md},
});
