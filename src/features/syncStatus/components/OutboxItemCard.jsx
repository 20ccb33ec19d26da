import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, Button, Card, ProgressBar, Row, spacing, Text} from '../../../design-system';
import {useFieldFormatter, useLeadName} from '../../../hooks';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {selectLeadById, selectUploadProgress} from '../../../sync';
import {getRefusedEdit} from '../refusedEdit';
import ChangeValues from './ChangeValues';

function getDescriptionKey({operation, upload}) {
  const fileKind = upload?.kind ?? operation.payload.kind;
  return fileKind ? `files.${fileKind}` : `operations.${operation.op}`;
}

export default function OutboxItemCard({item, onRetry, onCorrect, onDiscard}) {
  const {t} = useTranslation('sync');
  const {formatRelativeTime} = useFormatters();
  const {getFieldLabel} = useFieldFormatter();
  const getErrorMessage = useErrorMessage();
  const getLeadName = useLeadName();
  const lead = useSelector(state => selectLeadById(state, item.leadId));
  const progress = useSelector(state => selectUploadProgress(state, item.id));

  const isFailed = item.status === 'failed';
  const isCorrectable = useSelector(
    state => isFailed && lead !== null && getRefusedEdit(state, item) !== null,
  );
  const hasFieldError = item.errorField in (item.operation?.payload.fields ?? {});
  const reason = item.errorCode && getErrorMessage(item.errorCode);

  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {lead ? getLeadName(lead) : t('unnamedLead')}
        </Text>
        <Badge
          tone={isFailed ? 'danger' : 'neutral'}
          label={t(isFailed ? 'badge.failed' : progress === null ? 'waiting' : 'uploading')}
        />
      </Row>
      <Text variant="bodySmall" color="textSecondary">
        {t(getDescriptionKey(item))} · {formatRelativeTime(item.createdAt)}
      </Text>
      {progress !== null && <ProgressBar fraction={progress} label={t('uploading')} />}
      {isFailed && <ChangeValues item={item} />}
      {reason && (
        <Text variant="bodySmall" color={isFailed ? 'danger' : 'textSecondary'}>
          {hasFieldError ? `${getFieldLabel(item.errorField)}: ${reason}` : reason}
        </Text>
      )}
      {isFailed && (
        <Row isWrapping style={styles.actions}>
          <Button size="small" variant="secondary" label={t('retry')} onPress={onRetry} />
          {isCorrectable && (
            <Button size="small" variant="secondary" label={t('correct')} onPress={onCorrect} />
          )}
          <Button size="small" variant="dangerSecondary" label={t('discard')} onPress={onDiscard} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, marginTop: spacing.sm},
  fill: {flex: 1},
  actions: {marginTop: spacing.xs},
});
