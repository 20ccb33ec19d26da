import {findCurrentReading, readAnswers} from '@fairjot/domain';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../../../contexts';
import {EmptyState, Screen, useUnsavedChangesGuard} from '../../../../design-system';
import {ClipboardList} from '../../../../design-system/icons';
import {formatAnswerValue} from '../../answers';
import {useAnswerDraft} from '../../hooks/useAnswerDraft';
import {useAutoAdvance} from '../../hooks/useAutoAdvance';
import QuestionStep from './QuestionStep';
import RecentAnswers from './RecentAnswers';
import StepButtons from './StepButtons';

const SINGLE_TAP_TYPES = ['single', 'yesno', 'scale'];
const ADVANCE_DELAY_MS = 250;

/**
 * A screen that asks `questions` one at a time.
 *
 * @param props.renderHeader receives `{progress, saveInput}`: the answered fraction, and a function
 *   that resolves to true once the input is stored
 * @param props.onAnswer `(payload, version)` stores one answer and resolves to true on success
 * @param [props.isInitiallyBlocked] opens as after a Finish that the initial question has blocked
 * @param [props.onNext] leads on from the last question
 * @param props.onFinish is called once no required answer is missing
 */
export default function Questionnaire({
  renderHeader,
  notice,
  questions,
  answers: storedAnswers,
  version,
  initialQuestionId,
  isInitiallyBlocked = false,
  onAnswer,
  onNext,
  onFinish,
}) {
  const {t} = useTranslation('conversation');
  const {haptics} = usePlatform();
  const scrollRef = useRef(null);
  const [questionId, setQuestionId] = useState(initialQuestionId);
  const [blockingId, setBlockingId] = useState(isInitiallyBlocked ? initialQuestionId : null);
  const {draft, answers, isUnsaved, isTooLong, changeInput, closeDraft} = useAnswerDraft({
    answers: storedAnswers,
    version,
    saveAnswer: onAnswer,
  });
  const {guardSheet} = useUnsavedChangesGuard(isUnsaved, {saveChanges: closeDraft});
  const {scheduleAdvance, cancelAdvance} = useAutoAdvance(advanceAfterAnswer, ADVANCE_DELAY_MS);

  const {readings, visibleQuestions: steps, missingQuestions} = readAnswers(answers, questions);
  const listReadings = list => list.flatMap(({id}) => findCurrentReading(readings, id) ?? []);
  // The guide can change while it is open. Without its question, the flow returns to the start.
  const question = steps.find(step => step.id === questionId) ?? steps[0];
  const index = steps.indexOf(question);
  const hasNextStep = index < steps.length - 1 || Boolean(onNext);
  const header = renderHeader({
    progress: listReadings(steps).length / Math.max(1, steps.length),
    saveInput,
  });

  function saveInput() {
    cancelAdvance();
    return closeDraft();
  }

  async function showQuestion(id) {
    if (await saveInput()) {
      setQuestionId(id);
      scrollRef.current?.scrollTo({y: 0, animated: false});
    }
  }

  async function showNextStep() {
    if (index < steps.length - 1) {
      await showQuestion(steps[index + 1].id);
    } else if (await saveInput()) {
      onNext?.();
    }
  }

  function showMissingQuestion() {
    setBlockingId(missingQuestions[0].id);
    return showQuestion(missingQuestions[0].id);
  }

  /** The user was finishing when a question blocked that, so only other required ones follow it. */
  function advanceAfterAnswer() {
    if (question?.id !== blockingId) {
      showNextStep();
    } else if (missingQuestions.length > 0) {
      showMissingQuestion();
    }
  }

  function handleChange(input) {
    changeInput(question, input);
    if (input !== null && SINGLE_TAP_TYPES.includes(question.type)) {
      scheduleAdvance();
    } else {
      cancelAdvance();
    }
  }

  async function finishQuestionnaire() {
    if (missingQuestions.length > 0) {
      haptics.playHaptic('warning');
      await showMissingQuestion();
    } else if (await saveInput()) {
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

  const reading = findCurrentReading(readings, question.id);
  const earlierAnswers = listReadings(steps.slice(0, index)).map(
    ({questionId: id, text, value}) => ({id, text, value: formatAnswerValue(value, t)}),
  );
  const footer = (
    <StepButtons
      hasInput={reading !== null}
      isFinishPrimary={question.id === blockingId}
      onBack={index > 0 ? () => showQuestion(steps[index - 1].id) : null}
      onNext={hasNextStep ? showNextStep : null}
      onFinish={finishQuestionnaire}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {notice}
      <RecentAnswers items={earlierAnswers} onSelect={showQuestion} />
      <QuestionStep
        key={question.id}
        question={question}
        positionText={t('questionnaire.position', {position: index + 1, total: steps.length})}
        reading={reading}
        draftInput={draft?.question.id === question.id ? draft.input : undefined}
        isMissing={blockingId !== null && missingQuestions.includes(question)}
        isTooLong={isTooLong}
        onChange={handleChange}
      />
      {guardSheet}
    </Screen>
  );
}
