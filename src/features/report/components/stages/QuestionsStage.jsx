import {findCurrentReading, readAnswers} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {selectEventQuestions} from '../../../../sync';
import {Questionnaire, useConversationChanges} from '../../../conversation';

function getInitialQuestionId(answers, questions, {questionId, isReturning}) {
  const {readings, visibleQuestions} = readAnswers(answers, questions);
  const question = isReturning
    ? visibleQuestions.at(-1)
    : visibleQuestions.find(({id}) => !findCurrentReading(readings, id));
  return questionId ?? question?.id;
}

export default function QuestionsStage({lead, step, flow}) {
  const questions = useSelector(state => selectEventQuestions(state, lead.eventId));
  const {saveAnswer} = useConversationChanges(lead.id);
  return (
    <Questionnaire
      renderHeader={flow.renderHeader}
      questions={questions}
      answers={lead.answers}
      version={lead.version}
      initialQuestionId={getInitialQuestionId(lead.answers, questions, step)}
      isInitiallyBlocked={step.isBlocked}
      onAnswer={saveAnswer}
      onNext={flow.onNext}
      onFinish={flow.onFinish}
    />
  );
}
