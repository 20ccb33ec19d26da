import {findCurrentReading} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, spacing, useTheme} from '../../../../design-system';

// Beyond this count, gaps would leave no width for the segments on a small screen.
const MAX_SPACED_STEP_COUNT = 24;

/** One segment per question: filled when answered, red when it blocks Finish, taller when current. */
export default function StepProgress({steps, currentIndex, readings, highlightedQuestions}) {
  const {t} = useTranslation('conversation');
  const {colors} = useTheme();
  const answeredSteps = steps.filter(step => findCurrentReading(readings, step.id));

  function getSegmentColor(step, index) {
    if (highlightedQuestions.includes(step)) {
      return colors.danger;
    }
    if (answeredSteps.includes(step)) {
      return colors.primaryText;
    }
    return index === currentIndex ? `${colors.primaryText}66` : colors.primaryTint;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('questionnaire.progress')}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={answeredSteps.length}
      style={[styles.track, steps.length <= MAX_SPACED_STEP_COUNT && styles.spaced]}>
      {steps.map((step, index) => (
        <View
          key={step.id}
          style={[
            styles.segment,
            index === currentIndex && styles.current,
            {backgroundColor: getSegmentColor(step, index)},
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', alignItems: 'center', marginVertical: spacing.xs},
  spaced: {gap: spacing.xs},
  segment: {flex: 1, height: 6, borderRadius: radius.full},
  current: {height: 9},
});
