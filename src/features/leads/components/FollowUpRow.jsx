import {getFollowUpStatus, getFullName} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {GroupedRowSurface} from '../../../components';
import {IconButton, Pressable, Row, spacing, Text} from '../../../design-system';
import {Circle} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectEventById} from '../../../sync';

/** An open follow-up: its step, lead, event and due date. The functions take the lead. */
export default function FollowUpRow({lead, today, isFirst, isLast, onOpen, onComplete}) {
  const {t} = useTranslation('followUps');
  const {formatDayMonth} = useFormatters();
  const name = useLeadName()(lead);
  const eventName = useSelector(state => selectEventById(state, lead.eventId)?.name);
  const isOverdue = getFollowUpStatus(lead, today) === 'overdue';

  return (
    <GroupedRowSurface isFirst={isFirst} isLast={isLast} style={styles.row}>
      <IconButton
        role="checkbox"
        aria-checked={false}
        variant="plain"
        icon={Circle}
        label={t('mine.complete', {name})}
        onPress={() => onComplete(lead)}
      />
      <Pressable pressedScale={0.99} onPress={() => onOpen(lead)} style={styles.content}>
        <Text variant="bodyStrong">{lead.nextStep || t('title')}</Text>
        <Text variant="bodySmall" numberOfLines={1}>
          {[name, getFullName(lead) && lead.company].filter(Boolean).join(' · ')}
        </Text>
        <Row>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.event}>
            {eventName}
          </Text>
          {lead.dueDate && (
            <Text variant="captionStrong" color={isOverdue ? 'danger' : 'textSecondary'}>
              {formatDayMonth(lead.dueDate)}
            </Text>
          )}
        </Row>
      </Pressable>
    </GroupedRowSurface>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs},
  content: {flex: 1, paddingVertical: 10, paddingLeft: spacing.xs, paddingRight: spacing.md},
  event: {flex: 1},
});
