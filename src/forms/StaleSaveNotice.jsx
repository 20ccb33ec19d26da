import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Banner, Button, ListGroup, Row, Sheet, spacing, Text} from '../design-system';

function ChangeRow({change: {field, before, after, isContested}, describeValue}) {
  const {t} = useTranslation();
  const getText = fieldValue => describeValue(field, fieldValue).text || t('staleSave.empty');
  const isRemoved = after === undefined;
  const value = isRemoved ? before : after;
  const isReworded = before !== undefined && getText(before) !== getText(value);
  return (
    <View accessible style={styles.change}>
      <Row isWrapping>
        <Text variant="label" color="textSecondary">
          {describeValue(field, value).label}
        </Text>
        {before === undefined && <Badge tone="success" label={t('staleSave.added')} />}
        {isRemoved && <Badge tone="danger" label={t('staleSave.removed')} />}
        {isContested && <Badge tone="warning" label={t('staleSave.contested')} />}
      </Row>
      <Text variant="bodyStrong">{getText(value)}</Text>
      {isReworded && (
        <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
          {t('staleSave.before', {text: getText(before)})}
        </Text>
      )}
    </View>
  );
}

/** Says why a `useTeamForm` save was refused. The sheet opens at once, and the banner reopens it. */
export default function StaleSaveNotice({changes, isDeleted, describeValue}) {
  const {t} = useTranslation();
  const [reviewedChanges, setReviewedChanges] = useState(null);
  const closeSheet = () => setReviewedChanges(changes);
  if (isDeleted) {
    return <Banner message={t('staleSave.deleted')} />;
  }
  return (
    <>
      <Banner message={t('staleSave.banner')} onPress={() => setReviewedChanges(null)} />
      <Sheet
        isOpen={reviewedChanges !== changes}
        title={t('staleSave.title')}
        message={t('staleSave.message')}
        onClose={closeSheet}>
        <ListGroup>
          {changes.map(change => (
            <ChangeRow
              key={`${change.field} ${change.recordId}`}
              change={change}
              describeValue={describeValue}
            />
          ))}
        </ListGroup>
        {changes.some(change => change.isContested) && (
          <Banner message={t('staleSave.contestedHint')} />
        )}
        <Button label={t('staleSave.review')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  change: {gap: spacing.xxs, paddingVertical: spacing.md},
});
