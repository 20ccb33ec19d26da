import {calculateProgress, FORMER_MEMBERS} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar, Pressable, Row, sizes, spacing, Text} from '../../../design-system';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import Bar from '../charts/Bar';
import {useCountText} from '../hooks/useCountText';
import {useOpenMetricLeads} from '../hooks/useOpenLeads';

// With large text, the figures wrap below the name.
const MIN_NAME_WIDTH = 80;

/** A bar for the row's count, on a track that ends at its goal. `maxValue` fills the width. */
export default function RankingRow({metric, row: {member, count, goal, rank}, maxValue, isRanked}) {
  const {t} = useTranslation('team');
  const {formatNumber} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const getMemberName = useMemberName();
  const getCountText = useCountText(metric);
  const openMetricLeads = useOpenMetricLeads(metric);

  const name = member ? getMemberName(member.id) : t('formerMembers');
  const progress = goal === null ? null : calculateProgress(count, goal);
  const percentText = progress && t('percent', {value: progress.percent});
  const descriptions = [
    progress ? t(`${metric}.progress`, {value: count, count: goal}) : getCountText(count),
    percentText,
    isRanked && rank && t('rank', {rank}),
  ];
  const openColor = member ? 'primary' : 'iconMuted';

  return (
    <Pressable
      aria-label={`${name}: ${descriptions.filter(Boolean).join(', ')}`}
      pressedScale={0.99}
      onPress={() =>
        openMetricLeads(member?.displayName ?? name, {memberId: member?.id ?? FORMER_MEMBERS})
      }
      style={styles.row}>
      {isRanked && (
        <Text variant="caption" color="textSecondary" style={{minWidth: spacing.lg * fontScale}}>
          {rank}
        </Text>
      )}
      <Avatar name={member?.displayName} size={34} />
      <View style={styles.content}>
        <Row isWrapping style={styles.labels}>
          <Text variant="bodyStrong" style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
            {name}
          </Text>
          <Row>
            {progress && (
              <Text variant="caption" color="textSecondary">
                {t('countOfGoal', {value: count, goal})}
              </Text>
            )}
            <Text variant="label" color={progress?.isReached ? 'success' : 'textPrimary'}>
              {percentText ?? formatNumber(count)}
            </Text>
          </Row>
        </Row>
        {maxValue > 0 && (
          <Bar
            fraction={count / maxValue}
            trackFraction={(goal ?? 0) / maxValue}
            color={progress?.isReached ? 'success' : openColor}
          />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {flex: 1, gap: spacing.xs},
  labels: {rowGap: 0},
  name: {flexGrow: 1, flexShrink: 1},
});
