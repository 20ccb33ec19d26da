import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Badge, Card, Pressable, Row, spacing, SwipeRow, Text} from '../../../design-system';
import {Eye} from '../../../design-system/icons';
import {useLeadName, useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {DuplicateBadge} from '../../duplicates';
import {FollowUpBadge} from '../../followUps';
import {MailBadges} from '../../mail';
import {SyncBadge} from '../../syncStatus';
import FavoriteButton from './FavoriteButton';
import LeadSummary from './LeadSummary';

/** `now` is in epoch milliseconds. The functions take the lead. */
function LeadRow({lead, now, getSwipeActions, onOpen}) {
  const {t} = useTranslation('leads');
  const {formatRelativeTime} = useFormatters();
  const name = useLeadName()(lead);
  const ownerName = useMemberName()(lead.ownerId);

  return (
    <SwipeRow itemId={lead.id} actions={getSwipeActions(lead)} style={styles.row}>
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
                  <MailBadges lead={lead} />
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
  );
}

export default memo(LeadRow);

const styles = StyleSheet.create({
  row: {marginHorizontal: spacing.lg, marginBottom: 10},
  content: {padding: spacing.md, paddingHorizontal: 14},
  footer: {minHeight: 21},
  owner: {flexShrink: 1},
  badges: {flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end'},
  favorite: {position: 'absolute', top: 1, right: 0},
});
