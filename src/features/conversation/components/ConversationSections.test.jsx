import {screen, waitFor} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildQuestions, COLLEAGUE, CURRENT_EVENT} from '../../../app/testing/factories';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {buildAnswer, buildAttachment, CREATED_AT} from '../testing/factories';
import {renderConversation} from '../testing/renderLeadScreen';

describe('the rating', () => {
  const criteria = [
    {id: createUuid(), name: 'Budget', weight: 2},
    {id: createUuid(), name: 'Timing', weight: 1},
  ];

  test('shows the weighted score', async () => {
    await renderConversation({snapshot: {criteria}});
    await pressControl('Budget: 5 stars', 'radio');
    await pressControl('Timing: 2 stars', 'radio');
    expect(screen.getByLabelText('Score 80 of 100')).toBeOnTheScreen();
  });

  test('is cleared by pressing the same star again', async () => {
    const {getLead} = await renderConversation({snapshot: {criteria}});
    await pressControl('Budget: 5 stars', 'radio');
    await pressControl('Budget: 5 stars', 'radio');
    expect(getLead().ratings).toEqual([]);
  });

  test('of a deleted criterion stays readable', async () => {
    const ratings = [{criterionId: createUuid(), criterionName: 'Region', stars: 4}];
    await renderConversation({lead: {ratings}});
    expect(screen.getByText('Region')).toBeOnTheScreen();
    expect(screen.getByText('4 stars')).toBeOnTheScreen();
  });
});

describe('the questionnaire card', () => {
  test('continues at the first open question', async () => {
    const questions = buildQuestions({}, {}, {});
    const {getCurrentRoute} = await renderConversation({
      snapshot: {questions},
      lead: {answers: [buildAnswer(questions[0], false)]},
    });
    await pressControl('1 of 3 · Continue');
    expect(getCurrentRoute()).toMatchObject({
      name: ROUTES.REPORT,
      params: {questionId: questions[1].id},
    });
  });

  test('sets a withdrawn answer apart', async () => {
    const id = createUuid();
    const questions = buildQuestions({id}, {condition: {questionId: id, values: [true]}});
    const answers = questions.map(question => buildAnswer(question, false));
    await renderConversation({snapshot: {questions}, lead: {answers}});
    expect(screen.getByText('Withdrawn, and not counted')).toBeOnTheScreen();
  });

  test('does not call answers retired while a past guide cannot be loaded', async () => {
    await renderConversation({
      snapshot: {events: [{...CURRENT_EVENT, omittedQuestionCount: 1}]},
      lead: {answers: [buildAnswer(buildQuestions({})[0], true)]},
    });
    expect(await screen.findByText(/guide isn’t on this phone yet/)).toBeOnTheScreen();
    expect(screen.queryByText('No longer asked')).not.toBeOnTheScreen();
  });

  test.each([
    ['replaced', question => [{...question, id: createUuid(), text: 'Timeline?'}]],
    ['deleted', () => []],
  ])('shows an answer as it was given after its question is %s', async (_, editGuide) => {
    const [question] = buildQuestions({text: 'When?', type: 'single', options: ['Soon']});
    await renderConversation({
      snapshot: {questions: editGuide(question)},
      lead: {answers: [buildAnswer(question, 'Soon')]},
    });
    expect(screen.getByText('When?')).toBeOnTheScreen();
    expect(screen.getByText('Soon')).toBeOnTheScreen();
  });
});

describe("a teammate's note", () => {
  const notes = [{id: createUuid(), text: 'Call', authorId: COLLEAGUE.id, createdAt: CREATED_AT}];

  test('shows its author and time', async () => {
    await renderConversation({lead: {notes}});
    expect(screen.getByText('Tom Berger · 19 Apr 2027, 09:30')).toBeOnTheScreen();
  });

  test('is deleted by an admin after a confirmation', async () => {
    const {getLead} = await renderConversation({lead: {notes}});
    await pressControl('Delete note');
    await pressControl('Delete');
    expect(getLead().notes).toEqual([]);
  });

  test('cannot be deleted by a member', async () => {
    await renderConversation({lead: {notes}, snapshot: {role: 'member'}});
    expect(screen.queryByRole('button', {name: 'Delete note'})).not.toBeOnTheScreen();
  });
});

test('requests only the thumbnails of the newest 6 of 200 photos', async () => {
  const attachments = Array.from({length: 200}, () => buildAttachment('photo'));
  const {http} = await renderConversation({lead: {attachments}});
  const expectedItems = attachments
    .slice(-6)
    .reverse()
    .map(({id}) => ({id, variant: 'thumbnail'}));
  await waitFor(() => expect(http.requests.flatMap(({body}) => body.items)).toEqual(expectedItems));
});
