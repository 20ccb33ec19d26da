import {addDays} from '@fairjot/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Divider, ListRow, SectionHeader, spacing} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import LineChart from '../charts/LineChart';
import {useCountText} from '../hooks/useCountText';
import {useOpenMetricLeads} from '../hooks/useOpenLeads';

// A weekday and a day of the month are ambiguous in a longer series.
const MAX_WEEKDAY_POINT_COUNT = 28;

const getPointKey = point => point.date ?? point.kind;

function createPointFilters({kind, date}, series) {
  const dates = series.filter(point => point.kind === 'day').map(point => point.date);
  return {
    before: {toDay: addDays(dates[0], -1)},
    day: {fromDay: date, toDay: date},
    after: {fromDay: addDays(dates[dates.length - 1], 1)},
  }[kind];
}

/** `series` is a result of `createDailySeries`. The row below the chart opens the selected point. */
export default function DailyChartCard({metric, series, today}) {
  const {t} = useTranslation('team');
  const {formatDayMonth, formatNumber, formatWeekday} = useFormatters();
  const getCountText = useCountText(metric);
  const openMetricLeads = useOpenMetricLeads(metric);
  const [selectedKey, setSelectedKey] = useState(null);
  const formatAxisDate = series.length > MAX_WEEKDAY_POINT_COUNT ? formatDayMonth : formatWeekday;

  function getAxisLabel({kind, date}) {
    if (kind !== 'day') {
      return t(`days.${kind}`);
    }
    return date === today ? t('today') : formatAxisDate(date);
  }

  const getPeriod = ({kind, date}) =>
    kind === 'day' ? formatDayMonth(date) : t(`days.${kind}Event`);
  const describePoint = point => `${getPeriod(point)}: ${formatNumber(point.count)}`;

  const title = t(`${metric}.perDay`);
  const countedPoints = series.filter(point => point.count !== null);
  const selectedPoint =
    series.find(point => getPointKey(point) === selectedKey) ?? countedPoints.at(-1);
  return (
    <Card>
      <SectionHeader title={title} />
      <LineChart
        points={series.map(point => ({
          label: getAxisLabel(point),
          value: point.count,
          isDetached: point.kind !== 'day',
          isEmphasized: point.date === today,
        }))}
        description={`${title}. ${countedPoints.map(describePoint).join(', ')}`}
        selectedIndex={series.indexOf(selectedPoint)}
        onSelect={index => setSelectedKey(getPointKey(series[index]))}
      />
      <View style={styles.selection}>
        <Divider />
        <ListRow
          title={getPeriod(selectedPoint)}
          value={getCountText(selectedPoint.count ?? 0)}
          onPress={() =>
            openMetricLeads(getPeriod(selectedPoint), createPointFilters(selectedPoint, series))
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  selection: {marginBottom: -spacing.lg},
});
