import {findCurrentReading, readAnswers} from '@fairjot/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../../contexts';
import {EmptyState, Header, Screen, useUnsavedChangesGuard} from '../../../../design-system';
import {ClipboardList} from '../../../../design-system/icons';
import {useAnswerDraft} from '../../hooks/useAnswerDraft';
import QuestionStep from './QuestionStep';
import StepButtons from './StepButtons';
import StepProgress from './StepProgress';

/**
 * A screen that asks `questions` one at a time. `onAnswer(payload, version)` stores one answer and
 * resolves to true on success. `onFinish` is called once no required answer is missing.
 */
export default function Questionnaire({
  title,
  notice,
  questions,
  answers: storedAnswers,
  version,
  initialQuestionId,
  onAnswer,
  onFinish,
}) {
  const {t} = useTranslation('conversation');
  const {haptics} = usePlatform();
  const scrollRef = useRef(null);
  const [questionId, setQuestionId] = useState(initialQuestionId);
  const [blockingQuestionId, setBlockingQuestionId] = useState(null);
  const {draft, answers, isUnsaved, isTooLong, changeInput, closeDraft} = useAnswerDraft({
    answers: storedAnswers,
    version,
    saveAnswer: onAnswer,
  });
  const {guardSheet} = useUnsavedChangesGuard(isUnsaved, {saveChanges: closeDraft});

  const {readings, visibleQuestions: steps, missingQuestions} = readAnswers(answers, questions);
  const highlightedQuestions = blockingQuestionId ? missingQuestions : [];
  // The guide can change while it is open. Without its question, the flow returns to the start.
  const question = steps.find(step => step.id === questionId) ?? steps[0];
  const index = steps.indexOf(question);
  const header = <Header leading="close" title={title} />;

  async function showQuestion({id}) {
    if (await closeDraft()) {
      setQuestionId(id);
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }

  async function finishQuestionnaire() {
    if (missingQuestions.length > 0) {
      haptics.playHaptic('warning');
      setBlockingQuestionId(missingQuestions[0].id);
      await showQuestion(missingQuestions[0]);
    } else if (await closeDraft()) {
      onFinish();
    }
  }

  if (!question) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={ClipboardList}
          title={t('questionnaire.emptyTitle')}
          message={t('questionnaire.emptyMessage')}
        />
        {guardSheet}
      </Screen>
    );
  }

  const footer = (
    <StepButtons
      isFinishPrimary={question.id === blockingQuestionId}
      onBack={index > 0 ? () => showQuestion(steps[index - 1]) : null}
      onNext={index < steps.length - 1 ? () => showQuestion(steps[index + 1]) : null}
      onFinish={finishQuestionnaire}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {notice}
      <StepProgress
        steps={steps}
        currentIndex={index}
        readings={readings}
        highlightedQuestions={highlightedQuestions}
      />
      <QuestionStep
        key={question.id}
        question={question}
        positionText={t('questionnaire.position', {position: index + 1, total: steps.length})}
        reading={findCurrentReading(readings, question.id)}
        draftInput={draft?.question.id === question.id ? draft.input : undefined}
        isMissing={highlightedQuestions.includes(question)}
        isTooLong={isTooLong}
        onChange={input => changeInput(question, input)}
      />
      {guardSheet}
    </Screen>
  );
}
