import {calculateProgress} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Avatar, Card, ProgressBar, Row, SectionHeader, spacing, Text} from '../../../design-system';
import {useFormatters} from '../../../i18n';
import {useRowName} from '../hooks/useRowName';
import CollapsibleRows from './CollapsibleRows';

// With large text, the figures wrap below the name.
const MIN_NAME_WIDTH = 80;

function MemberProgressRow({metric, name, row: {member, count, goal}, hasMissingGoalNote}) {
  const {t} = useTranslation('team');
  const {formatNumber} = useFormatters();
  const {fontScale} = useWindowDimensions();
  const progress = goal === null ? null : calculateProgress(count, goal);
  const percentText = progress && t('percent', {value: progress.percent});
  const description = progress
    ? `${t(`${metric}.progress`, {value: count, count: goal})}, ${percentText}`
    : `${formatNumber(count)} ${t(`${metric}.unit`, {count})}`;
  const missingGoalNote = hasMissingGoalNote && member ? t('noTarget') : null;

  return (
    <Row accessible role="group" aria-label={`${name}: ${description}`} gap="md">
      <Avatar name={member?.displayName} size={34} />
      <View style={styles.content}>
        <Row isWrapping style={styles.labels}>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
            {name}
          </Text>
          <Row>
            <Text variant="caption" color="textSecondary">
              {progress ? t('countOfGoal', {value: count, goal}) : missingGoalNote}
            </Text>
            <Text
              variant="label"
              color={progress?.isReached ? 'success' : 'textPrimary'}
              align="right"
              style={styles.figure}>
              {percentText ?? formatNumber(count)}
            </Text>
          </Row>
        </Row>
        {progress && (
          <ProgressBar
            label={name}
            tone={progress.isReached ? 'success' : 'primary'}
            fraction={count / goal}
          />
        )}
      </View>
    </Row>
  );
}

/** `onManage` adds a link to the Members screen. */
export default function MemberProgressCard({metric, rows, onManage}) {
  const {t} = useTranslation('team');
  const getRowName = useRowName();
  const hasTargets = rows.some(row => row.goal !== null);
  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t(hasTargets ? 'membersAgainstTarget' : 'members.title')}
        actionLabel={onManage && t('manage')}
        onAction={onManage}
      />
      <CollapsibleRows
        rows={rows}
        renderRows={visibleRows =>
          visibleRows.map(row => (
            <MemberProgressRow
              key={row.member?.id ?? 'former'}
              metric={metric}
              name={getRowName(row)}
              row={row}
              hasMissingGoalNote={hasTargets}
            />
          ))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  content: {flex: 1, gap: spacing.xs},
  labels: {rowGap: 0},
  name: {flexGrow: 1, flexShrink: 1},
  figure: {minWidth: 36},
});
