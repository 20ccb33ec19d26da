import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Pressable, ProgressBar, Row, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import TargetSurface from '../components/TargetSurface';
import {useOpenMetricLeads} from '../hooks/useOpenLeads';
import {selectDayNumber, selectTeamGoal} from '../selectors';

function formatSign(value) {
  if (value === 0) {
    return '±';
  }
  return value > 0 ? '+' : '−';
}

/** `comparison` is a result of `selectComparison`. */
export default function ResultsHero({count, comparison}) {
  const {t} = useTranslation('team');
  const {formatNumber} = useFormatters();
  const openMetricLeads = useOpenMetricLeads('leads');
  const goal = useSelector(state => selectTeamGoal(state, 'leads'));
  const dayNumber = useSelector(selectDayNumber);

  const unit = goal ? t('leads.ofGoal', {count: goal}) : t('leads.unit', {count});
  const changePercent = comparison?.changePercent ?? null;
  const changeText =
    changePercent !== null &&
    t(dayNumber ? 'results.changeOnDay' : 'results.change', {
      sign: formatSign(changePercent),
      percent: Math.abs(changePercent),
      day: dayNumber,
      event: comparison.event.name,
    });

  return (
    <Pressable
      aria-label={[`${formatNumber(count)} ${unit}`, changeText].filter(Boolean).join(', ')}
      pressedScale={0.985}
      onPress={() => openMetricLeads()}>
      <TargetSurface isReached={goal !== null && count >= goal}>
        <Row isWrapping align="baseline" style={styles.figure}>
          <Text variant="display" color="onPrimary">
            {formatNumber(count)}
          </Text>
          <Text color="onPrimary">{unit}</Text>
        </Row>
        {goal && <ProgressBar label={t('teamTarget')} tone="onPrimary" fraction={count / goal} />}
        {changeText && (
          <Text variant="captionStrong" color="onPrimary">
            {changeText}
          </Text>
        )}
      </TargetSurface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  figure: {rowGap: 0},
});
