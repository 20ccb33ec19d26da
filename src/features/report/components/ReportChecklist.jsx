import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Card,
  Pressable,
  radius,
  SectionHeader,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import {ChevronRight, CircleCheck} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routes';
import {useStageSummary} from '../hooks/useStageSummary';

// These stages have a screen of their own, which returns to the lead.
const ROUTES_BY_STAGE = {consent: ROUTES.SIGNATURE, material: ROUTES.SEND_MATERIAL};

function StageRow({stage, summary, hasDivider, onPress}) {
  const {t} = useTranslation('report');
  const {colors} = useTheme();
  const title = t(`stages.${stage.name}`);
  const needsAttention = stage.missingCount > 0 || stage.status === 'failed';
  return (
    <Pressable
      aria-label={t(stage.isDone ? 'stageDone' : 'stageOpen', {title, summary})}
      pressedScale={0.99}
      onPress={onPress}
      style={[styles.row, hasDivider && styles.divided, {borderColor: colors.border}]}>
      {stage.isDone ? (
        <CircleCheck size={20} color={colors.success} />
      ) : (
        <View style={[styles.openMark, {borderColor: colors.textSecondary}]} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        <Text
          variant="bodySmall"
          color={needsAttention ? 'warning' : 'textSecondary'}
          numberOfLines={2}>
          {summary}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </Pressable>
  );
}

/** `stages` come from `useReportStages`. */
export default function ReportChecklist({lead, stages}) {
  const {t} = useTranslation('report');
  const navigation = useNavigation();
  const getSummary = useStageSummary(lead);
  const doneCount = stages.filter(stage => stage.isDone).length;

  function openStage({name}) {
    if (name in ROUTES_BY_STAGE) {
      navigation.navigate(ROUTES_BY_STAGE[name], {leadId: lead.id});
    } else {
      navigation.navigate(ROUTES.REPORT, {leadId: lead.id, stageName: name});
    }
  }

  return (
    <Card role="group" aria-label={t('title')} isPadded={false} style={styles.card}>
      <SectionHeader title={t('title')} detail={t('progress', {doneCount, total: stages.length})} />
      {stages.map((stage, index) => (
        <StageRow
          key={stage.name}
          stage={stage}
          summary={getSummary(stage)}
          hasDivider={index > 0}
          onPress={() => openStage(stage)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xxs},
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  openMark: {
    width: 18,
    height: 18,
    margin: 1,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  divided: {borderTopWidth: 1},
  // A summary that does not fit beside the title moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
