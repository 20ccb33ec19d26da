import {useSelector} from 'react-redux';
import {useFocusedSelector} from '../../../hooks';
import {selectCriteria} from '../../../sync';
import EmptyChartsCard from '../components/EmptyChartsCard';
import ComparisonCard from './ComparisonCard';
import HourlyCard from './HourlyCard';
import QualityCard from './QualityCard';
import QuestionCards from './QuestionCards';
import ResultsHero from './ResultsHero';
import ResultTiles from './ResultTiles';
import {selectEventSummary} from './selectors';
import {useComparison} from './useComparison';

/** The Results view of the Team tab. `eventId` is that of the current event. */
export default function EventResults({eventId}) {
  const summary = useFocusedSelector(state => selectEventSummary(state, eventId));
  const hasCriteria = useSelector(selectCriteria).length > 0;
  const comparison = useComparison();

  if (summary.total.count === 0) {
    return <EmptyChartsCard metric="leads" />;
  }
  return (
    <>
      <ResultsHero count={summary.total.count} comparison={comparison.summary} />
      <ResultTiles summary={summary} />
      <HourlyCard />
      {hasCriteria && <QualityCard />}
      {comparison.event && <ComparisonCard summary={summary} comparison={comparison} />}
      <QuestionCards />
    </>
  );
}
