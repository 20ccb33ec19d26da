import {LIMITS} from '@fairjot/domain';
import {act, screen} from '@testing-library/react-native';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {buildQuestions} from '../../../../app/testing/factories';
import {fillFields, pressControl} from '../../../../app/testing/userActions';
import {withLead} from '../../../../components';
import {Header} from '../../../../design-system';
import {selectEventQuestions, selectOutboxItems} from '../../../../sync';
import {useConversationChanges} from '../../hooks/useConversationChanges';
import {buildAnswer} from '../../testing/factories';
import {fillStorage, renderLeadScreen} from '../../testing/renderLeadScreen';
import Questionnaire from './Questionnaire';

const QuestionnaireScreen = withLead(function QuestionnaireHost({lead, navigation}) {
  return (
    <Questionnaire
      renderHeader={() => <Header leading="close" />}
      questions={useSelector(state => selectEventQuestions(state, lead.eventId))}
      answers={lead.answers}
      version={lead.version}
      onAnswer={useConversationChanges(lead.id).saveAnswer}
      onFinish={navigation.goBack}
    />
  );
});

const TEXT_QUESTION = {text: 'Needs?', type: 'text'};

async function renderQuestionnaire(questions, answers = []) {
  const context = await renderLeadScreen(QuestionnaireScreen, {
    snapshot: {questions},
    lead: {answers},
  });
  return {...context, getValues: () => context.getLead().answers.map(answer => answer.value)};
}

function buildConditionalGuide() {
  const id = createUuid();
  return buildQuestions(
    {id},
    {text: 'When?', required: true, condition: {questionId: id, values: [true]}},
  );
}

test.each([
  [{type: 'single', options: ['Soon', 'Later']}, 'radio', 'Later', 'Later'],
  [{type: 'multi', options: ['Soon', 'Later']}, 'checkbox', 'Later', ['Later']],
  [{type: 'yesno'}, 'radio', 'No', false],
  [{type: 'scale'}, 'radio', '4 of 5', 4],
])('saves the answer to %j as it is given', async (question, role, label, expectedValue) => {
  const {getValues} = await renderQuestionnaire(buildQuestions(question));
  await pressControl(label, role);
  expect(getValues()).toEqual([expectedValue]);
});

test('clears an answer when its option is pressed again', async () => {
  const questions = buildQuestions({});
  const {getValues} = await renderQuestionnaire(questions, [buildAnswer(questions[0], true)]);
  await pressControl('Yes', 'radio');
  expect(getValues()).toEqual([]);
});

test('blocks Finish and shows the first missing required question', async () => {
  const {getCurrentRoute} = await renderQuestionnaire(
    buildQuestions({}, {text: 'Budget?', required: true}),
  );
  await pressControl('Finish');
  expect(screen.getByRole('heading', {name: 'Budget?'})).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('Choose an answer to finish.');
  expect(getCurrentRoute().name).toBe('Tested');
});

test('does not require a hidden question', async () => {
  const {getCurrentRoute} = await renderQuestionnaire(buildConditionalGuide());
  await pressControl('No', 'radio');
  await pressControl('Finish');
  expect(getCurrentRoute().name).toBe('Previous');
});

test('adds a step once its condition holds', async () => {
  await renderQuestionnaire(buildConditionalGuide());
  await pressControl('Yes', 'radio');
  expect(screen.getByText(/^Question \d of 2$/)).toBeOnTheScreen();
});

test.each(['Close', 'Finish'])('saves typed text once when leaving with %s', async label => {
  const {getValues, getCurrentRoute, getState} = await renderQuestionnaire(
    buildQuestions({...TEXT_QUESTION, required: true}),
  );
  await fillFields({'Needs?': ' Fast service '});
  await pressControl(label);
  expect(getValues()).toEqual(['Fast service']);
  expect(selectOutboxItems(getState())).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Previous');
});

test('saves typed text when the app moves to the background', async () => {
  const {getValues, platform} = await renderQuestionnaire(buildQuestions(TEXT_QUESTION));
  await fillFields({'Needs?': 'Fast service'});
  await act(async () => platform.controls.setForeground(false));
  expect(getValues()).toEqual(['Fast service']);
});

test('stays on a text that exceeds the limit', async () => {
  await renderQuestionnaire(buildQuestions(TEXT_QUESTION, {}));
  await fillFields({'Needs?': 'a'.repeat(LIMITS.answerLength + 1)});
  await pressControl('Next');
  expect(screen.getByRole('alert')).toHaveTextContent('This is too long. Shorten it.');
});

test('asks before leaving with text that could not be stored', async () => {
  const {platform} = await renderQuestionnaire(buildQuestions(TEXT_QUESTION));
  fillStorage(platform);
  await fillFields({'Needs?': 'Fast service'});
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps a selected option that the guide no longer has', async () => {
  const questions = buildQuestions({type: 'multi', options: ['Robots']});
  const {getValues} = await renderQuestionnaire(questions, [buildAnswer(questions[0], ['Belts'])]);
  await pressControl('Robots', 'checkbox');
  expect(getValues()).toEqual([['Robots', 'Belts']]);
});

describe('an answer to a question whose type has changed', () => {
  const [scale] = buildQuestions({type: 'scale'});
  const answer = buildAnswer(scale, 4);
  const questions = buildQuestions({type: 'single', options: ['High'], required: true});

  test('does not satisfy the required new question', async () => {
    await renderQuestionnaire(questions, [answer]);
    await pressControl('Finish');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose an answer to finish.');
  });

  test('stays when the new question is answered', async () => {
    const {getValues} = await renderQuestionnaire(questions, [answer]);
    await pressControl('High', 'radio');
    expect(getValues()).toEqual([4, 'High']);
  });
});

test('selects the corrected label of an answered option', async () => {
  const [question] = buildQuestions({type: 'single', options: ['Prospekt']});
  const corrected = {...question, options: [{...question.options[0], label: 'Prospect'}]};
  await renderQuestionnaire([corrected], [buildAnswer(question, 'Prospekt')]);
  expect(screen.getByRole('radio')).toHaveAccessibleName('Prospect');
  expect(screen.getByRole('radio')).toBeChecked();
});

test('explains an empty guide', async () => {
  await renderQuestionnaire([]);
  expect(screen.getByText('No questions yet')).toBeOnTheScreen();
});
