import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner, Card, SectionHeader, spacing} from '../../../design-system';
import {EyeOff} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {selectIsAdmin, selectMemberId, selectTeam} from '../../../sync';
import {selectCanSeeMemberFigures} from '../selectors';
import CollapsibleRows from './CollapsibleRows';
import RankingRow from './RankingRow';

/** The members against their targets, as one bar chart. Shows only the own row if it must. */
export default function RankingCard({metric, memberRows}) {
  const {t} = useTranslation('team');
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const memberId = useSelector(selectMemberId);
  const {memberFiguresAudience} = useSelector(selectTeam);
  const canSeeOthers = useSelector(selectCanSeeMemberFigures);

  const rows = canSeeOthers ? memberRows : memberRows.filter(row => row.member?.id === memberId);
  const maxValue = Math.max(...rows.map(({count, goal}) => Math.max(count, goal ?? 0)));
  const isRanked = rows.length > 1 && rows.some(({count}) => count > 0);
  const renderRow = row => (
    <RankingRow
      key={row.member?.id ?? 'former'}
      metric={metric}
      row={row}
      maxValue={maxValue}
      isRanked={isRanked}
    />
  );

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t(canSeeOthers ? 'ranking' : 'ownFigures')}
        actionLabel={isAdmin && t('manage')}
        onAction={() => navigation.navigate(ROUTES.MEMBERS)}
      />
      <CollapsibleRows rows={rows} renderRows={visibleRows => visibleRows.map(renderRow)} />
      {!canSeeOthers && (
        <Banner
          tone="neutral"
          icon={EyeOff}
          message={t(`audience.${memberFiguresAudience}.notice`)}
          onPress={isAdmin ? () => navigation.navigate(ROUTES.MEMBER_FIGURES) : undefined}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
