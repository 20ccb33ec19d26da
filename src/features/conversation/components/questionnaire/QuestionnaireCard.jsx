import {createAnswerPayload, findCurrentReading, readAnswers} from '@fairjot/domain';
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
import {selectIsAdmin, useEventGuide} from '../../../../sync';
import {formatAnswerValue} from '../../answers';
import {useConversationChanges} from '../../hooks/useConversationChanges';
import DeleteButton from '../DeleteButton';

function AnswerText({answer}) {
  const {t} = useTranslation('conversation');
  return (
    <View style={styles.answerText}>
      <Text variant="caption" color="textSecondary">
        {answer.text}
      </Text>
      <Text variant="bodyStrong">{formatAnswerValue(answer.value, t)}</Text>
    </View>
  );
}

function EarlierAnswers({leadId, title, answers}) {
  const {saveAnswer} = useConversationChanges(leadId);
  const deleteAnswer = ({questionId: id, text, type}) =>
    saveAnswer(createAnswerPayload({id, text, type}, null));
  if (answers.length === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <Text variant="label" color="textSecondary">
        {title}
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

/** Without the guide, nothing tells which answers are current, so they are only listed. */
function AnswersWithoutGuide({answers, hasFailed, onRetry}) {
  const {t} = useTranslation('conversation');
  return (
    <Card>
      <SectionHeader
        title={t('questionnaire.title')}
        actionLabel={hasFailed && t('retry')}
        onAction={onRetry}
      />
      <Text variant="caption" color="textSecondary">
        {t(hasFailed ? 'questionnaire.guideMissing' : 'questionnaire.guideLoading')}
      </Text>
      {answers.map(answer => (
        <Row key={answer.questionId}>
          <AnswerText answer={answer} />
        </Row>
      ))}
    </Card>
  );
}

export default function QuestionnaireCard({lead}) {
  const {t} = useTranslation('conversation');
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const {questions, isMissing, error, retryLoading} = useEventGuide(lead.eventId);
  const {readings, visibleQuestions, missingQuestions} = readAnswers(lead.answers, questions);
  const listAnswers = status => readings.filter(reading => reading.status === status);
  const currentAnswers = listAnswers('current');
  const openQuestion = visibleQuestions.find(({id}) => !findCurrentReading(readings, id));
  const missingCount = missingQuestions.length;
  const hasQuestions = questions.length > 0;
  const openQuestionnaire = questionId =>
    navigation.navigate(ROUTES.REPORT, {
      leadId: lead.id,
      stageName: 'questions',
      questionId,
    });

  if (isMissing) {
    return (
      <AnswersWithoutGuide
        answers={listAnswers('retired')}
        hasFailed={error !== null}
        onRetry={retryLoading}
      />
    );
  }
  if (!hasQuestions && readings.length === 0 && !isAdmin) {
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
      <EarlierAnswers
        leadId={lead.id}
        title={t('questionnaire.retiredAnswers')}
        answers={listAnswers('retired')}
      />
      <EarlierAnswers
        leadId={lead.id}
        title={t('questionnaire.withdrawnAnswers')}
        answers={listAnswers('withdrawn')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center'},
  answerText: {flex: 1, gap: spacing.xxs},
});
