import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, IconTile, Pressable, Row, spacing, Text, useTheme} from '../../../design-system';
import {ChevronRight, CornerDownRight} from '../../../design-system/icons';
import {formatCondition} from '../formatCondition';
import {QUESTION_TYPE_ICONS} from '../questionTypeIcons';

function ConditionLine({condition, questions}) {
  const {t} = useTranslation('guide');
  const {colors} = useTheme();
  return (
    <Row gap="xs" align="flex-start">
      <CornerDownRight size={14} color={colors.primaryText} style={styles.conditionIcon} />
      <Text variant="caption" color="primaryText" style={styles.fill}>
        {formatCondition(condition, questions, t)}
      </Text>
    </Row>
  );
}

/** With `onPress` the row opens its question. Otherwise it shows `controls` at its end. */
export default function QuestionRow({question, questions, controls, onPress}) {
  const {t} = useTranslation('guide');
  const {colors} = useTheme();
  const summary = (
    <View style={[styles.fill, styles.lines]}>
      <Text variant="bodyStrong">{question.text}</Text>
      <Row isWrapping>
        <Text variant="bodySmall" color="textSecondary">
          {t(`types.${question.type}`)}
        </Text>
        {question.required && <Badge label={t('required')} />}
      </Row>
      {question.condition && <ConditionLine condition={question.condition} questions={questions} />}
    </View>
  );

  if (!onPress) {
    return (
      <View style={styles.row}>
        {summary}
        {controls}
      </View>
    );
  }
  return (
    <Pressable pressedScale={0.99} onPress={onPress} style={styles.row}>
      <IconTile icon={QUESTION_TYPE_ICONS[question.type]} />
      {summary}
      <ChevronRight size={18} color={colors.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md},
  fill: {flex: 1},
  lines: {gap: spacing.xxs},
  conditionIcon: {marginTop: 1},
});
