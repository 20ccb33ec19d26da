import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card, SectionHeader} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import ColumnChart from '../charts/ColumnChart';
import {useCountText} from '../hooks/useCountText';
import {useOpenLeads} from '../hooks/useOpenLeads';
import {selectTeamStatistics, selectToday} from '../selectors';
import {selectHourFigures} from './selectors';

/** Opens on today if today has leads, and otherwise on all days together. */
export default function HourlyCard() {
  const {t} = useTranslation('team');
  const getCountText = useCountText();
  const openLeads = useOpenLeads();
  const today = useSelector(selectToday);
  const {count, todayCount} = useFocusedSelector(state => selectTeamStatistics(state, 'leads'));
  const [prefersToday, setPrefersToday] = useState(true);
  const isToday = prefersToday && todayCount > 0;
  const figures = useFocusedSelector(state => selectHourFigures(state, isToday ? today : null));
  const canSwitch = todayCount > 0 && todayCount < count;

  function createColumn(figure) {
    const {hour} = figure.filters;
    const period = t('results.hour', {start: hour, end: hour + 1});
    return {
      label: hour,
      count: figure.count,
      description: `${period}: ${getCountText(figure.count)}`,
      onPress: () => openLeads(isToday ? `${t('today')} · ${period}` : period, figure.filters),
    };
  }

  return (
    <Card>
      <SectionHeader
        title={t(isToday ? 'results.todayByHour' : 'results.allDaysByHour')}
        actionLabel={canSwitch && t(isToday ? 'results.allDays' : 'today')}
        onAction={() => setPrefersToday(!isToday)}
      />
      <ColumnChart columns={figures.map(createColumn)} />
    </Card>
  );
}
