import {findAnswer, getMissingQuestions} from '@fairjot/domain';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Card,
  Divider,
  Pressable,
  ProgressBar,
  Row,
  SectionHeader,
  sizes,
  spacing,
  Text,
} from '../../../../design-system';
import {ROUTES} from '../../../../navigation/routes';
import {selectEventQuestions, selectIsAdmin} from '../../../../sync';
import {formatAnswerValue, groupAnswers} from '../../answers';
import {useConversationChanges} from '../../hooks/useConversationChanges';
import DeleteButton from '../DeleteButton';

function AnswerText({answer}) {
  const {t} = useTranslation('conversation');
  return (
    <View style={styles.answerText}>
      <Text variant="caption" color="textSecondary">
        {answer.questionText}
      </Text>
      <Text variant="bodyStrong">{formatAnswerValue(answer.value, t)}</Text>
    </View>
  );
}

function RetiredAnswers({leadId, answers}) {
  const {t} = useTranslation('conversation');
  const {saveAnswer} = useConversationChanges(leadId);
  const deleteAnswer = ({questionId, questionText, questionType}) =>
    saveAnswer({questionId, questionText, questionType, value: null});
  return (
    <>
      <Divider />
      <Text variant="label" color="textSecondary">
        {t('questionnaire.retiredAnswers')}
      </Text>
      {answers.map(answer => (
        <Row key={answer.questionId}>
          <AnswerText answer={answer} />
          <DeleteButton kind="answer" onDelete={() => deleteAnswer(answer)} />
        </Row>
      ))}
    </>
  );
}

export default function QuestionnaireCard({lead}) {
  const {t} = useTranslation('conversation');
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const questions = useSelector(state => selectEventQuestions(state, lead.eventId));
  const {visibleQuestions, currentAnswers, retiredAnswers} = groupAnswers(questions, lead.answers);
  const openQuestion = visibleQuestions.find(({id}) => !findAnswer(lead.answers, id));
  const missingCount = getMissingQuestions(questions, lead.answers).length;
  const hasQuestions = questions.length > 0;
  const openQuestionnaire = questionId =>
    navigation.navigate(ROUTES.QUESTIONNAIRE, {leadId: lead.id, questionId});

  if (!hasQuestions && retiredAnswers.length === 0 && !isAdmin) {
    return null;
  }

  function getHeaderAction() {
    if (!hasQuestions) {
      const onAction = () => navigation.navigate(ROUTES.GUIDE_EDITOR, {eventId: lead.eventId});
      return isAdmin ? {actionLabel: t('questionnaire.setUp'), onAction} : {};
    }
    const counts = {answered: currentAnswers.length, total: visibleQuestions.length};
    const startedKey = openQuestion ? 'questionnaire.continue' : 'questionnaire.edit';
    return {
      actionLabel: t(counts.answered === 0 ? 'questionnaire.start' : startedKey, counts),
      onAction: () => openQuestionnaire(openQuestion?.id),
    };
  }

  return (
    <Card>
      <SectionHeader title={t('questionnaire.title')} {...getHeaderAction()} />
      {hasQuestions && (
        <ProgressBar
          label={t('questionnaire.progress')}
          tone={openQuestion ? 'primary' : 'success'}
          fraction={currentAnswers.length / visibleQuestions.length}
        />
      )}
      {missingCount > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('questionnaire.missingCount', {count: missingCount})}
        </Text>
      )}
      {currentAnswers.map(answer => (
        <Pressable
          key={answer.questionId}
          accessibilityHint={t('questionnaire.editHint')}
          pressedScale={0.99}
          onPress={() => openQuestionnaire(answer.questionId)}
          style={styles.answer}>
          <AnswerText answer={answer} />
        </Pressable>
      ))}
      {retiredAnswers.length > 0 && <RetiredAnswers leadId={lead.id} answers={retiredAnswers} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center'},
  answerText: {flex: 1, gap: spacing.xxs},
});
