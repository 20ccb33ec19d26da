import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Badge, spacing} from '../../../design-system';
import {selectLeadSyncState} from '../../../sync';
import {DuplicateBadge} from '../../duplicates';
import {FollowUpBadge} from '../../followUps';
import {MailBadges} from '../../mail';
import {SyncBadge} from '../../syncStatus';
import ScoreBadge from './ScoreBadge';

const OpenWorkBadge = memo(function OpenWorkBadge({name}) {
  const {t} = useTranslation('leads');
  return <Badge tone="warning" label={t(`filters.${name}`)} />;
});

/** A lead without open work, and whose changes are on the server, shows only its score. */
export default function LeadRowBadges({lead, isIncomplete}) {
  const isSynced = useSelector(state => selectLeadSyncState(state, lead) === 'synced');
  const hasOpenWork = !lead.isReviewed || isIncomplete;
  return (
    <View style={styles.badges}>
      {hasOpenWork && <OpenWorkBadge name={lead.isReviewed ? 'incomplete' : 'toReview'} />}
      <DuplicateBadge lead={lead} />
      <MailBadges lead={lead} />
      <FollowUpBadge lead={lead} isOverdueOnly={hasOpenWork} />
      {!isSynced && <SyncBadge lead={lead} />}
      <ScoreBadge lead={lead} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
