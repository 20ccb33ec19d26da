import {canDeleteLead, LIMITS} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Card,
  EmptyState,
  Header,
  IconButton,
  Pressable,
  Screen,
  spacing,
  Text,
} from '../../../design-system';
import {RotateCcw, Trash2} from '../../../design-system/icons';
import {useLeadName, useMemberName} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectActor, selectCurrentEvent, selectDeletedEventLeads} from '../../../sync';
import LeadSummary from '../components/LeadSummary';
import {useLeadActions} from '../hooks/useLeadActions';
import {countRetentionDays} from '../leadText';

const URGENT_DAY_COUNT = 3;

function DeletedLeadRow({lead}) {
  const {t} = useTranslation('leads');
  const navigation = useNavigation();
  const {restoreLead} = useLeadActions();
  const name = useLeadName()(lead);
  const ownerName = useMemberName()(lead.ownerId);
  const dayCount = countRetentionDays(lead);

  return (
    <Card isPadded={false} style={styles.row}>
      <Pressable
        pressedScale={0.99}
        onPress={() => navigation.navigate(ROUTES.LEAD_DETAIL, {leadId: lead.id})}
        style={styles.summary}>
        <LeadSummary lead={lead}>
          <Text variant="caption" color={dayCount <= URGENT_DAY_COUNT ? 'danger' : 'textSecondary'}>
            {ownerName} · {t('recentlyDeleted.daysLeft', {count: dayCount})}
          </Text>
        </LeadSummary>
      </Pressable>
      <IconButton
        icon={RotateCcw}
        label={t('recentlyDeleted.restore', {name})}
        onPress={() => restoreLead(lead)}
      />
    </Card>
  );
}

const renderRow = ({item}) => <DeletedLeadRow lead={item} />;

/** Lists the current event's deleted leads that the member may restore, last deleted first. */
export default function RecentlyDeletedScreen() {
  const {t} = useTranslation('leads');
  const actor = useSelector(selectActor);
  const event = useSelector(selectCurrentEvent);
  const deletedLeads = useSelector(state => selectDeletedEventLeads(state, event.id));
  const restorableLeads = useMemo(
    () =>
      deletedLeads
        .filter(lead => canDeleteLead(lead, actor))
        .sort((first, second) => Date.parse(second.deletedAt) - Date.parse(first.deletedAt)),
    [deletedLeads, actor],
  );

  const header = <Header title={t('recentlyDeleted.title')} />;
  const hint = t('recentlyDeleted.hint', {
    event: event.name,
    days: LIMITS.deletedLeadRetentionDays,
  });

  if (restorableLeads.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={Trash2} title={t('recentlyDeleted.emptyTitle')} message={hint} />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false} isPadded={false}>
      <FlashList
        data={restorableLeads}
        renderItem={renderRow}
        keyExtractor={lead => lead.id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text variant="bodySmall" color="textSecondary" style={styles.hint}>
            {hint}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
  hint: {marginBottom: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', marginBottom: 10, paddingRight: 14},
  summary: {flex: 1, padding: spacing.md, paddingLeft: 14},
});
