import {isForward} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, Button, Row, spacing, Text} from '../../../design-system';
import {Check, CircleAlert, Clock, Send, X} from '../../../design-system/icons';
import {useMemberName} from '../../../hooks';
import {useErrorMessage, useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectIsAdmin, selectIsOnline, selectMaterials} from '../../../sync';
import {formatFailureReason, getFailureKind} from '../formatFailure';
import {useQueuedMailActions} from '../hooks/useQueuedMailActions';
import {useResendAction} from '../hooks/useResendAction';
import {selectMailOutboxItem} from '../selectors';

const APPEARANCES_BY_STATUS = {
  queued: {tone: 'warning', icon: Clock},
  sending: {tone: 'neutral', icon: Send},
  sent: {tone: 'success', icon: Check},
  uncertain: {tone: 'warning', icon: CircleAlert},
  failed: {tone: 'danger', icon: CircleAlert},
  cancelling: {tone: 'warning', icon: Clock},
  cancelled: {tone: 'neutral', icon: X},
};

/** Returns the `status` to show, and an optional `reason` and `action`. */
function useMailState(mail, resendAction) {
  const {t} = useTranslation('mail');
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useSelector(selectIsOnline);
  const isAdmin = useSelector(selectIsAdmin);
  const op = isForward(mail) ? 'mail.forward' : 'mail.send';
  const outboxItem = useSelector(state => selectMailOutboxItem(state, op, mail.id));
  const cancellationItem = useSelector(state =>
    selectMailOutboxItem(state, 'mail.cancel', mail.id),
  );

  if (mail.status === 'failed') {
    return {
      status: getFailureKind(mail),
      reason: formatFailureReason(t, mail),
      action: mail.error === 'OPTED_OUT' ? null : resendAction,
    };
  }
  if (mail.status === 'cancelled' && cancellationItem) {
    return {status: 'cancelling', reason: t('history.waitsForCancellation')};
  }
  if (mail.status !== 'queued') {
    return {status: mail.status, action: mail.status === 'sending' ? null : resendAction};
  }
  if (outboxItem?.status === 'failed') {
    return {
      status: 'failed',
      reason: getErrorMessage(outboxItem.errorCode),
      action: {
        label: t('history.openSync'),
        onPress: () => navigation.navigate(ROUTES.SYNC_STATUS),
      },
    };
  }
  if (outboxItem && !isOnline) {
    return {status: 'queued', reason: t('history.waitsForConnection')};
  }
  const confirmAction = {
    label: t('history.confirmEmail'),
    onPress: () => navigation.navigate(ROUTES.ACCOUNT_EMAIL),
  };
  return {
    status: 'queued',
    reason: mail.error && t([`history.waitReasons.${mail.error}`, 'history.waitsForRetry']),
    action: isAdmin && mail.error === 'CONFIRMATION_REQUIRED' ? confirmAction : null,
  };
}

export default function MailHistoryRow({lead, mail}) {
  const {t} = useTranslation('mail');
  const {formatDateTime} = useFormatters();
  const getMemberName = useMemberName();
  const materials = useSelector(selectMaterials);
  const {resendAction, resendSheet} = useResendAction(lead, mail);
  const {status, reason, action} = useMailState(mail, resendAction);
  const {cancelMails} = useQueuedMailActions(lead);
  const cancelAction = {
    label: t('queued.cancel', {count: 1}),
    icon: X,
    onPress: () => cancelMails([mail]),
  };
  const actions = [action, status === 'queued' && cancelAction].filter(Boolean);
  const appearance = APPEARANCES_BY_STATUS[status];
  const getMaterialTitle = id =>
    materials.find(material => material.id === id)?.title ?? t('history.removedMaterial');
  const [title, detail] = isForward(mail)
    ? [mail.recipientName, mail.message]
    : [mail.subject || mail.templateName, mail.materialIds.map(getMaterialTitle).join(', ')];

  return (
    <View style={styles.row}>
      <Row isWrapping style={styles.heading}>
        <Badge {...appearance} label={t(`history.statuses.${status}`)} />
        <Text variant="caption" color="textSecondary">
          {getMemberName(mail.sentBy)} · {formatDateTime(mail.sentAt ?? mail.createdAt)}
        </Text>
      </Row>
      <Text variant="bodyStrong">{title}</Text>
      <Text variant="bodySmall" color="textSecondary">
        {[mail.toEmail, detail].filter(Boolean).join('\n')}
      </Text>
      {reason ? (
        <Text variant="label" color={appearance.tone}>
          {reason}
        </Text>
      ) : null}
      {actions.map(props => (
        <Button
          key={props.label}
          size="small"
          variant="secondary"
          style={styles.action}
          {...props}
        />
      ))}
      {resendSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.xs},
  heading: {justifyContent: 'space-between', rowGap: spacing.xs},
  action: {alignSelf: 'flex-start', marginTop: spacing.xs},
});
