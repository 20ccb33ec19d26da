import {HIGH_SCORE} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Divider, Pressable, Row, sizes, spacing, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {selectCriteria} from '../../../sync';
import {useOpenLeads} from '../hooks/useOpenLeads';
import {selectDayNumber} from '../selectors';

/** One column for each of `summaries`, which are results of `selectEventSummary`. */
export default function ComparisonTable({summaries}) {
  const {t} = useTranslation('team');
  const {formatMoney, formatNumber} = useFormatters();
  const openLeads = useOpenLeads();
  const dayNumber = useSelector(selectDayNumber);
  const hasCriteria = useSelector(selectCriteria).length > 0;

  const createCountRow = (label, figureName) => ({
    label,
    getText: summary => formatNumber(summary[figureName].count),
    getFilters: summary => summary[figureName].filters,
  });
  const costRow = {
    label: t('results.costPerLead'),
    getText: ({costPerLead, event}) =>
      costPerLead === null ? '–' : formatMoney(costPerLead, event.currency),
    getFilters: ({total}) => total.filters,
  };
  const rows = [
    dayNumber && createCountRow(t('results.leadsByDay', {day: dayNumber}), 'toDate'),
    createCountRow(t('results.allLeads'), 'total'),
    hasCriteria && createCountRow(t('results.highScore', {score: HIGH_SCORE}), 'highScore'),
    summaries.some(({costPerLead}) => costPerLead !== null) && costRow,
  ].filter(Boolean);

  const renderRow = ({label, getText, getFilters}) => (
    <View key={label}>
      <Divider />
      <Row>
        <Text variant="bodySmall" style={styles.label}>
          {label}
        </Text>
        {summaries.map(summary => (
          <Pressable
            key={summary.event.id}
            aria-label={`${label}, ${summary.event.name}: ${getText(summary)}`}
            onPress={() => openLeads(label, getFilters(summary), summary.event.id)}
            style={[styles.column, styles.cell]}>
            <Text variant="bodyStrong" align="right">
              {getText(summary)}
            </Text>
          </Pressable>
        ))}
      </Row>
    </View>
  );

  return (
    <View style={styles.table}>
      <Row aria-hidden align="flex-end" style={styles.header}>
        <View style={styles.label} />
        {summaries.map(({event}) => (
          <Text
            key={event.id}
            variant="caption"
            color="textSecondary"
            align="right"
            numberOfLines={3}
            style={styles.column}>
            {event.name}
          </Text>
        ))}
      </Row>
      {rows.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {marginBottom: -spacing.sm},
  header: {paddingBottom: spacing.sm},
  label: {flex: 4, paddingVertical: spacing.xs},
  column: {flex: 3},
  cell: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
