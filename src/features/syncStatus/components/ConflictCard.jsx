import {getFieldValue} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, IconTile, Row, spacing, Text, useTheme} from '../../../design-system';
import {GitCompareArrows} from '../../../design-system/icons';
import {useFieldFormatter, useMemberName, useSaveChange} from '../../../hooks';

function ValueChoice({caption, value, actionLabel, onChoose}) {
  return (
    <Row gap="md">
      <View style={styles.fill}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </View>
      <Button
        size="small"
        variant="secondary"
        label={actionLabel}
        onPress={onChoose}
        style={styles.action}
      />
    </Row>
  );
}

/** Lets the user keep a field's current value or restore the one that it replaced. */
export default function ConflictCard({lead, note}) {
  const {t} = useTranslation('sync');
  const {colors} = useTheme();
  const saveChange = useSaveChange();
  const getMemberName = useMemberName();
  const {getFieldLabel, formatFieldValue} = useFieldFormatter();
  const {field, losingValue, winningValue} = note.conflict;

  function resolveConflict(resolution) {
    const payload = {noteId: note.id, resolution};
    saveChange({op: 'conflict.resolve', leadId: lead.id, payload}, t('saved'));
  }

  return (
    <Card style={[styles.card, {borderColor: colors.danger}]}>
      <Row gap="md">
        <IconTile icon={GitCompareArrows} tone="danger" />
        <View style={styles.fill}>
          <Text role="heading" variant="subheading">
            {getFieldLabel(field, losingValue, winningValue)}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('conflict.message')}
          </Text>
        </View>
      </Row>
      <ValueChoice
        caption={t('conflict.current')}
        value={formatFieldValue(field, getFieldValue(lead, field))}
        actionLabel={t('conflict.keep')}
        onChoose={() => resolveConflict('keep')}
      />
      <ValueChoice
        caption={t('conflict.replaced', {name: getMemberName(note.authorId)})}
        value={formatFieldValue(field, losingValue)}
        actionLabel={t('restore')}
        onChoose={() => resolveConflict('restore')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  fill: {flex: 1},
  action: {minWidth: 88},
});
