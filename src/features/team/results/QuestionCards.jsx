import {useTranslation} from 'react-i18next';
import {Card, SectionHeader, Text} from '../../../design-system';
import {useFieldFormatter, useFocusedSelector} from '../../../hooks';
import BarChart from '../charts/BarChart';
import {useOpenLeads} from '../hooks/useOpenLeads';
import {selectAnswerTallies} from './selectors';

function QuestionCard({tally: {text, type, isInGuide, count, filters, bars}}) {
  const {t} = useTranslation('team');
  const {formatValue} = useFieldFormatter();
  const openLeads = useOpenLeads();
  const note = [
    !isInGuide && t('results.removedQuestion'),
    count === 0 && t('results.noAnswers'),
    count > 0 && type === 'multi' && t('results.multipleChoice'),
  ]
    .filter(Boolean)
    .join(' · ');

  function createBar(bar) {
    const label = formatValue(bar.label);
    return {label, count: bar.count, onPress: () => openLeads(`${label} · ${text}`, bar.filters)};
  }

  return (
    <Card role="group" aria-label={text}>
      <SectionHeader
        title={text}
        actionLabel={count > 0 && t('results.answerCount', {count})}
        onAction={() => openLeads(text, filters)}
      />
      {note !== '' && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {count > 0 && bars.length > 0 && <BarChart bars={bars.map(createBar)} />}
    </Card>
  );
}

export default function QuestionCards() {
  const tallies = useFocusedSelector(selectAnswerTallies);
  return tallies.map(tally => <QuestionCard key={tally.key} tally={tally} />);
}
