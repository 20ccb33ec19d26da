import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Card, Sheet, spacing, Text} from '../../../design-system';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import LeadSummary from './LeadSummary';

/** Open while `duplicate` is a lead. `isMergeable` says whether opening it merges it with `lead`. */
export default function DuplicateWarningSheet({
  lead,
  duplicate,
  isMergeable,
  onOpenExisting,
  onSaveAnyway,
  onClose,
}) {
  const {t} = useTranslation('leads');
  const {formatRelativeTime} = useFormatters();
  const getMemberName = useMemberName();
  const shouldSave = !isMergeable && !lead.isReviewed && lead.createdAt < duplicate?.createdAt;
  const openingHint = t(isMergeable ? 'duplicate.mergeHint' : 'duplicate.keepHint');

  return (
    <Sheet
      isOpen={Boolean(duplicate)}
      title={t('duplicate.title')}
      message={t('duplicate.message')}
      onClose={onClose}>
      {duplicate && (
        <>
          <Card>
            <LeadSummary lead={duplicate}>
              <Text variant="caption" color="textSecondary">
                {getMemberName(duplicate.ownerId)} · {formatRelativeTime(duplicate.createdAt)}
              </Text>
            </LeadSummary>
          </Card>
          <Text variant="bodySmall" color="textSecondary">
            {shouldSave ? t('duplicate.firstHint') : openingHint}
          </Text>
        </>
      )}
      <View style={styles.buttons}>
        <Button
          variant={shouldSave ? 'secondary' : 'primary'}
          label={t('duplicate.openExisting')}
          onPress={onOpenExisting}
        />
        <Button
          variant={shouldSave ? 'primary' : 'secondary'}
          label={t('duplicate.saveAnyway')}
          onPress={onSaveAnyway}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm},
});
