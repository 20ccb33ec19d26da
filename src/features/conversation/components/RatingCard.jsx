import {calculateScore, isRated, readRatings} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {getScoreTone} from '../../../components';
import {
  Card,
  Divider,
  Row,
  SectionHeader,
  spacing,
  StarRating,
  Text,
  typography,
  useTheme,
} from '../../../design-system';
import {selectCriteria} from '../../../sync';
import {useConversationChanges} from '../hooks/useConversationChanges';

// Five 44-point stars leave about 110 points for a name on a common device.
const MIN_INLINE_WINDOW_WIDTH = 375;
const LONG_NAME_PATTERN = /\S{13}|.{25}/;

function Score({ratings, criteria}) {
  const {t} = useTranslation('conversation');
  const {tones} = useTheme();
  if (!isRated(ratings, criteria)) {
    return (
      <Text variant="bodySmall" color="textSecondary" style={styles.unrated}>
        {t('report:rating.none')}
      </Text>
    );
  }
  const score = calculateScore(ratings, criteria);
  return (
    <Text
      aria-label={t('rating.score', {score})}
      aria-live="polite"
      variant="title"
      color={tones[getScoreTone(score)].text}>
      {score}
    </Text>
  );
}

function RetiredRatings({ratings}) {
  const {t} = useTranslation('conversation');
  return (
    <View style={styles.retired}>
      <Divider />
      <Text variant="label" color="textSecondary">
        {t('rating.retired')}
      </Text>
      {ratings.map(rating => (
        <Row key={rating.criterionId}>
          <Text variant="bodySmall" style={styles.fill}>
            {rating.name}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('starCount', {count: rating.stars})}
          </Text>
        </Row>
      ))}
    </View>
  );
}

/** Pressing the current star count clears that rating. */
export default function RatingCard({lead, onSaved}) {
  const {t} = useTranslation('conversation');
  const {width, fontScale} = useWindowDimensions();
  const criteria = useSelector(selectCriteria);
  const {saveRating} = useConversationChanges(lead.id);
  const ratings = readRatings(lead.ratings, criteria);
  const retiredRatings = ratings.filter(rating => rating.isRetired);
  const isInline =
    width / fontScale >= MIN_INLINE_WINDOW_WIDTH &&
    !criteria.some(({name}) => LONG_NAME_PATTERN.test(name));

  if (criteria.length === 0 && retiredRatings.length === 0) {
    return null;
  }

  async function changeRating(criterion, stars) {
    if (await saveRating(criterion, stars)) {
      onSaved?.();
    }
  }

  function renderCriterion(criterion) {
    const stars = ratings.find(rating => rating.criterionId === criterion.id)?.stars ?? null;
    return (
      <View key={criterion.id} style={isInline ? styles.inline : styles.stacked}>
        <Text variant="bodySmall" style={isInline && styles.fill}>
          {criterion.name}
          {criterion.weight > 1 && (
            <Text variant="caption" color="textSecondary">{`\u00a0×${criterion.weight}`}</Text>
          )}
        </Text>
        <View style={styles.stars}>
          <StarRating
            label={criterion.name}
            value={stars}
            onChange={count => changeRating(criterion, count === stars ? null : count)}
          />
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('rating.title')}
        trailing={<Score ratings={lead.ratings} criteria={criteria} />}
      />
      {criteria.map(renderCriterion)}
      {retiredRatings.length > 0 && <RetiredRatings ratings={retiredRatings} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingTop: spacing.md, paddingBottom: spacing.sm},
  fill: {flex: 1},
  // As tall as the score, so that the stars stay under the finger after the first tap.
  unrated: {lineHeight: typography.title.lineHeight},
  inline: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  stacked: {marginTop: spacing.xs},
  stars: {marginHorizontal: -spacing.sm},
  retired: {gap: spacing.sm, paddingVertical: spacing.sm},
});
