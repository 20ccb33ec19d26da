import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Header,
  IconButton,
  MAX_COMPACT_FONT_SCALE,
  Pressable,
  radius,
  sizes,
  spacing,
  Text,
  useTheme,
} from '../../../design-system';
import {StickyNote} from '../../../design-system/icons';
import {useLeadName} from '../../../hooks';

// The current stage shows a mark even before its first input.
const MIN_CURRENT_FRACTION = 0.12;

function StageTab({name, fraction, isCurrent, onPress}) {
  const {t} = useTranslation('report');
  const {colors} = useTheme();
  return (
    <Pressable
      role="tab"
      aria-label={t(`stages.${name}`)}
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.track, {backgroundColor: colors.border}]}>
        <View
          style={[styles.fill, {width: `${fraction * 100}%`, backgroundColor: colors.primary}]}
        />
      </View>
      <Text
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {t(`stageTabs.${name}`)}
      </Text>
    </Pressable>
  );
}

/** The lead's name, and one tab per stage. `progress` is the current stage's, from 0 to 1. */
export default function ReportHeader({lead, stages, currentStage, progress, onSelect, onAddNote}) {
  const {t} = useTranslation('conversation');
  const name = useLeadName()(lead);

  function getFraction(stage) {
    const answeredFraction =
      stage.name === 'questions' ? stage.answerCount / stage.questionCount : 0;
    const fraction = stage.isDone ? 1 : answeredFraction;
    return stage === currentStage ? Math.max(progress ?? fraction, MIN_CURRENT_FRACTION) : fraction;
  }

  return (
    <>
      <Header
        leading="close"
        title={name}
        titleLineCount={1}
        actions={<IconButton icon={StickyNote} label={t('notes.new')} onPress={onAddNote} />}
      />
      <View role="tablist" style={styles.tabs}>
        {stages.map(stage => (
          <StageTab
            key={stage.name}
            name={stage.name}
            fraction={getFraction(stage)}
            isCurrent={stage === currentStage}
            onPress={() => onSelect(stage)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: {flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.lg},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
  },
  track: {height: 6, overflow: 'hidden', borderRadius: radius.full},
  fill: {height: '100%', borderRadius: radius.full},
});
