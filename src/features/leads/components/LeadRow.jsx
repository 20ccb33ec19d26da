import {canDeleteLead} from '@fairjot/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Eye from 'lucide-react-native/icons/eye';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, Card, Pressable, Row, spacing, SwipeRow, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectActor} from '../../../sync';
import {DuplicateBadge} from '../../duplicates';
import {FollowUpBadge} from '../../followUps';
import {SyncBadge} from '../../syncStatus';
import {useLeadActions} from '../hooks/useLeadActions';
import {useLeadName} from '../hooks/useLeadName';
import {useMemberName} from '../hooks/useMemberName';
import FavoriteButton from './FavoriteButton';
import LeadSummary from './LeadSummary';

/** `now` is in epoch milliseconds. The handlers take the lead. */
function LeadRow({lead, now, onOpen, onFollowUp, onDelete}) {
  const {t} = useTranslation('leads');
  const {formatRelativeTime} = useFormatters();
  const {toggleFavorite} = useLeadActions();
  const actor = useSelector(selectActor);
  const name = useLeadName()(lead);
  const ownerName = useMemberName()(lead.ownerId);

  const swipeActions = [
    {
      label: t(lead.favorite ? 'unfavorite' : 'favorite'),
      icon: lead.favorite ? StarOff : Star,
      tone: 'warning',
      onPress: () => toggleFavorite(lead),
    },
    {label: t('followUp'), icon: CalendarClock, onPress: () => onFollowUp(lead)},
    canDeleteLead(lead, actor) && {
      label: t('delete'),
      icon: Trash2,
      tone: 'danger',
      onPress: () => onDelete(lead),
    },
  ];

  return (
    <View style={styles.row}>
      <SwipeRow itemId={lead.id} actions={swipeActions}>
        {isRevealed => (
          <Card isPadded={false}>
            <Pressable
              pressedScale={0.99}
              isDisabled={isRevealed}
              disabledOpacity={1}
              onPress={() => onOpen(lead)}
              style={styles.content}>
              <LeadSummary lead={lead} nameInset={spacing.xxl}>
                <Row gap="xs" isWrapping style={styles.footer}>
                  <Text
                    variant="caption"
                    color="textSecondary"
                    numberOfLines={1}
                    style={styles.owner}>
                    {ownerName} · {formatRelativeTime(lead.createdAt, now)}
                  </Text>
                  <Row gap="xs" isWrapping style={styles.badges}>
                    {!lead.isReviewed && (
                      <Badge tone="warning" icon={Eye} label={t('filters.toReview')} />
                    )}
                    <DuplicateBadge lead={lead} />
                    <FollowUpBadge lead={lead} />
                    <SyncBadge lead={lead} />
                  </Row>
                </Row>
              </LeadSummary>
            </Pressable>
            <FavoriteButton
              lead={lead}
              variant="plain"
              color="iconMuted"
              label={t('favoriteOf', {name})}
              style={styles.favorite}
            />
          </Card>
        )}
      </SwipeRow>
    </View>
  );
}

export default memo(LeadRow);

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingBottom: 10},
  content: {padding: spacing.md, paddingHorizontal: 14},
  footer: {minHeight: 21},
  owner: {flexShrink: 1},
  badges: {flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end'},
  favorite: {position: 'absolute', top: 1, right: 0},
});
