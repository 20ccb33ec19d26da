import {calculateProgress, HIGH_SCORE} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card, Row, spacing, Text} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {ROUTES} from '../../../navigation/routes';
import {selectCriteria, selectIsAdmin} from '../../../sync';
import {useOpenLeads} from '../hooks/useOpenLeads';
import {selectCompleteFigure} from './selectors';

function Tile({value, label, onPress}) {
  return (
    <Card isPadded={false} aria-label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

/** `summary` is a result of `selectEventSummary` with at least one lead. */
export default function ResultTiles({summary: {event, total, highScore, costPerLead}}) {
  const {t} = useTranslation('team');
  const {formatMoney, formatNumber} = useFormatters();
  const navigation = useNavigation();
  const openLeads = useOpenLeads();
  const isAdmin = useSelector(selectIsAdmin);
  const hasCriteria = useSelector(selectCriteria).length > 0;
  const complete = useFocusedSelector(selectCompleteFigure);
  const highScoreLabel = t('results.highScore', {score: HIGH_SCORE});

  return (
    <Row isWrapping align="stretch">
      {hasCriteria && (
        <Tile
          value={formatNumber(highScore.count)}
          label={highScoreLabel}
          onPress={() => openLeads(highScoreLabel, highScore.filters)}
        />
      )}
      <Tile
        value={t('percent', {value: calculateProgress(complete.count, total.count).percent})}
        label={t('results.complete')}
        onPress={() => openLeads(t('results.completeReports'), complete.filters)}
      />
      {costPerLead !== null && (
        <Tile
          value={formatMoney(costPerLead, event.currency)}
          label={t('results.perLead')}
          onPress={() => openLeads(t('leads.listTitle'), total.filters)}
        />
      )}
      {costPerLead === null && isAdmin && (
        <Tile
          value="+"
          label={t('results.addCost')}
          onPress={() => navigation.navigate(ROUTES.EVENT_EDIT, {eventId: event.id})}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, minWidth: '30%', padding: spacing.md},
});
