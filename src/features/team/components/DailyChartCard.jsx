import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, SectionHeader, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import LineChart from '../charts/LineChart';

// A weekday and a day of the month are ambiguous in a longer series.
const MAX_WEEKDAY_POINT_COUNT = 28;

const getPointKey = point => point.date ?? point.kind;

/** `series` is a result of `createDailySeries`. */
export default function DailyChartCard({metric, series, today}) {
  const {t} = useTranslation('team');
  const {formatDayMonth, formatNumber, formatWeekday} = useFormatters();
  const [selectedKey, setSelectedKey] = useState(null);
  const formatAxisDate = series.length > MAX_WEEKDAY_POINT_COUNT ? formatDayMonth : formatWeekday;

  function getAxisLabel({kind, date}) {
    if (kind !== 'day') {
      return t(`days.${kind}`);
    }
    return date === today ? t('today') : formatAxisDate(date);
  }

  function describePoint({kind, date, count}) {
    const period = kind === 'day' ? formatDayMonth(date) : t(`days.${kind}Event`);
    return `${period}: ${formatNumber(count)}`;
  }

  const title = t(`${metric}.perDay`);
  const countedPoints = series.filter(point => point.count !== null);
  const outerPoints = series.filter(point => point.kind !== 'day');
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
        selectedIndex={series.findIndex(point => getPointKey(point) === selectedKey)}
        onSelect={index => setSelectedKey(getPointKey(series[index]))}
      />
      {outerPoints.length > 0 && (
        <Text aria-hidden variant="caption" color="textSecondary">
          {outerPoints.map(describePoint).join(' · ')}
        </Text>
      )}
    </Card>
  );
}
