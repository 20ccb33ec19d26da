import {countFollowUps, HIGH_SCORE} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Banner,
  Card,
  Pressable,
  radius,
  Row,
  SectionHeader,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import {useFocusedSelector} from '../../../hooks';
import {ROUTES} from '../../../navigation/routes';
import {selectCriteria, selectCurrentLeads} from '../../../sync';
import {getToday} from '../getToday';

const selectFollowUpCounts = createSelector(
  [selectCurrentLeads, selectCriteria, (state, today) => today],
  countFollowUps,
);

function Figure({label, count, tone, onPress}) {
  const {tint, text} = useTheme().tones[tone];
  return (
    <Pressable
      onPress={onPress}
      aria-label={`${label}: ${count}`}
      style={[styles.figure, {backgroundColor: tint}]}>
      <Text variant="heading" color={text}>
        {count}
      </Text>
      <Text variant="captionStrong" color={text} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

export default function FollowUpSummaryCard() {
  const {t} = useTranslation('followUps');
  const navigation = useNavigation();
  const counts = useFocusedSelector(state => selectFollowUpCounts(state, getToday()));
  const openLeads = followUp =>
    navigation.navigate(ROUTES.FILTERED_LEADS, {
      title: t(`summary.listTitles.${followUp}`),
      filters: {followUp},
    });

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('summary.title')}
        actionLabel={t('summary.showMine')}
        onAction={() => navigation.navigate(ROUTES.MY_FOLLOW_UPS)}
      />
      <Row align="stretch">
        <Figure
          label={t('open')}
          count={counts.open}
          tone="primary"
          onPress={() => openLeads('open')}
        />
        <Figure
          label={t('overdue')}
          count={counts.overdue}
          tone={counts.overdue > 0 ? 'danger' : 'neutral'}
          onPress={() => openLeads('overdue')}
        />
        <Figure
          label={t('isDone')}
          count={counts.done}
          tone="success"
          onPress={() => openLeads('done')}
        />
      </Row>
      {counts.missing > 0 && (
        <Banner
          message={t('summary.missing', {count: counts.missing, score: HIGH_SCORE})}
          onPress={() => openLeads('missing')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  figure: {flex: 1, alignItems: 'center', paddingVertical: spacing.md, borderRadius: radius.md},
});
