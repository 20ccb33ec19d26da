import {calculateProgress} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Pressable, Row, spacing, Text, useTheme} from '../../../design-system';
import {Target} from '../../../design-system/icons';
import {useFormatters} from '../../../i18n';
import ProgressRing from '../charts/ProgressRing';
import {useOpenMetricLeads} from '../hooks/useOpenLeads';
import TargetSurface from './TargetSurface';

// Five characters fit into the ring.
const MAX_RING_PERCENT = 999;

function getStatusText(t, {count, goal}) {
  if (goal === null) {
    return t('noTeamTarget');
  }
  return count >= goal ? t('targetReached') : t('remaining', {count: goal - count});
}

export default function TeamTargetCard({metric, statistics: {count, goal, todayCount}}) {
  const {t} = useTranslation('team');
  const {colors} = useTheme();
  const {formatNumber} = useFormatters();
  const openMetricLeads = useOpenMetricLeads(metric);
  const progress = goal === null ? null : calculateProgress(count, goal);

  const title = t(progress ? 'teamTarget' : 'teamTotal');
  const unit = progress ? t(`${metric}.ofGoal`, {count: goal}) : t(`${metric}.unit`, {count});
  const status = getStatusText(t, {count, goal});
  const detail = `${status} · ${t('todayCount', {count: todayCount})}`;
  const percentText = progress && t('percent', {value: progress.percent});
  const label = [title, `${formatNumber(count)} ${unit}`, percentText, detail]
    .filter(Boolean)
    .join(', ');

  return (
    <Pressable aria-label={label} pressedScale={0.985} onPress={() => openMetricLeads()}>
      <TargetSurface isReached={progress?.isReached} style={styles.card}>
        <ProgressRing fraction={progress ? count / goal : 0}>
          {progress ? (
            <Text
              variant={progress.percent > MAX_RING_PERCENT ? 'captionStrong' : 'subheading'}
              color="onPrimary"
              allowFontScaling={false}>
              {percentText}
            </Text>
          ) : (
            <Target size={28} color={colors.onPrimary} />
          )}
        </ProgressRing>
        <View style={styles.texts}>
          <Text variant="bodySmall" color="onPrimary">
            {title}
          </Text>
          <Row isWrapping align="baseline" style={styles.figure}>
            <Text variant="title" color="onPrimary">
              {formatNumber(count)}
            </Text>
            <Text variant="subheading" color="onPrimary" style={styles.unit}>
              {unit}
            </Text>
          </Row>
          <Text variant="caption" color="onPrimary">
            {detail}
          </Text>
        </View>
      </TargetSurface>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md},
  texts: {flex: 1, gap: spacing.xxs},
  figure: {rowGap: 0},
  unit: {maxWidth: '100%'},
});
