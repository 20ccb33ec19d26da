import {act, fireEvent, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {buildLead, buildQuestions} from '../../../app/testing/factories';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import {BUDGET, renderReportScreen} from '../testing/renderReportScreen';
import ReportScreen from './ReportScreen';

const RATING_PROMPT = 'How good is this lead?';
const NEXT_STEP_PROMPT = 'What happens next?';
const RATINGS = [{criterionId: BUDGET.id, criterionName: BUDGET.name, stars: 4}];

const renderReport = options => renderReportScreen(ReportScreen, options);
const renderStage = (stageName, options) => renderReport({params: {stageName}, ...options});
const renderQuestions = (...questions) =>
  renderReport({snapshot: {questions: buildQuestions(...questions)}});
const getHeading = name => screen.getByRole('heading', {name});
const passAdvanceDelay = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an answer', () => {
  test.each([
    [{type: 'single', options: ['Soon']}, 'Soon'],
    [{type: 'yesno'}, 'No'],
    [{type: 'scale'}, '4 of 5'],
  ])('to %j advances by itself', async (question, label) => {
    await renderQuestions(question, {text: 'Second'});
    await pressControl(label, 'radio');
    await passAdvanceDelay();
    expect(getHeading('Second')).toBeOnTheScreen();
  });

  test('to a multiple choice waits for Next', async () => {
    await renderQuestions({text: 'First', type: 'multi', options: ['Soon']}, {});
    await pressControl('Soon', 'checkbox');
    await passAdvanceDelay();
    expect(getHeading('First')).toBeOnTheScreen();
  });

  test('does not advance with a screen reader', async () => {
    const {platform} = await renderQuestions({text: 'First'}, {});
    platform.accessibility.isScreenReaderEnabled.mockResolvedValue(true);
    await pressControl('Yes', 'radio');
    await passAdvanceDelay();
    expect(getHeading('First')).toBeOnTheScreen();
  });

  test('that could not be stored does not advance', async () => {
    const {platform} = await renderQuestions({text: 'First'}, {});
    platform.controls.setStorageWriteError(new Error('No space left on device'));
    await pressControl('Yes', 'radio');
    await passAdvanceDelay();
    expect(getHeading('First')).toBeOnTheScreen();
  });

  test('followed by Next advances only once', async () => {
    await renderQuestions({}, {text: 'Second'}, {});
    await pressControl('Yes', 'radio');
    await pressControl('Next');
    await passAdvanceDelay();
    expect(getHeading('Second')).toBeOnTheScreen();
  });

  test('advances to the question that it reveals', async () => {
    const id = createUuid();
    await renderQuestions({id}, {text: 'When?', condition: {questionId: id, values: [true]}});
    await pressControl('Yes', 'radio');
    await passAdvanceDelay();
    expect(getHeading('When?')).toBeOnTheScreen();
  });

  test('to the last question advances to the rating', async () => {
    await renderQuestions({});
    await pressControl('Yes', 'radio');
    await passAdvanceDelay();
    expect(getHeading(RATING_PROMPT)).toBeOnTheScreen();
  });

  test('is listed above the next question, and leads back to its own', async () => {
    await renderQuestions({text: 'First'}, {});
    await pressControl('Yes', 'radio');
    await passAdvanceDelay();
    const layoutEvent = {nativeEvent: {layout: {height: 300}}};
    fireEvent(screen.getByTestId('recentAnswers'), 'layout', layoutEvent);
    await pressControl(/First/);
    expect(screen.getByRole('radio', {name: 'Yes'})).toBeChecked();
  });
});

describe('the flow', () => {
  test('starts at the first open stage', async () => {
    await renderReport({lead: {ratings: RATINGS}});
    expect(getHeading(NEXT_STEP_PROMPT)).toBeOnTheScreen();
  });

  test('passes over a stage that is done', async () => {
    await renderReport({lead: {ratings: RATINGS}, snapshot: {questions: buildQuestions({})}});
    await pressControl('Skip');
    expect(getHeading(NEXT_STEP_PROMPT)).toBeOnTheScreen();
  });

  test('stores nothing for skipped stages', async () => {
    const {getLead} = await renderReport();
    const initialLead = getLead();
    for (let skipCount = 0; skipCount < 3; skipCount += 1) {
      await pressControl('Skip');
    }
    await pressControl('Finish');
    expect(getLead()).toBe(initialLead);
  });

  test('goes back from the rating to the last question', async () => {
    await renderStage('rating', {snapshot: {questions: buildQuestions({}, {text: 'Last'})}});
    await pressControl('Previous step');
    expect(getHeading('Last')).toBeOnTheScreen();
  });

  test('stores typed text when a tab opens another stage', async () => {
    const {getLead} = await renderQuestions({text: 'Needs?', type: 'text'});
    await fillFields({'Needs?': 'Service'});
    await pressControl('Rating', 'tab');
    expect(getLead().answers).toMatchObject([{value: 'Service'}]);
  });

  test('finishes with a required text that was typed last', async () => {
    const {getCurrentRoute} = await renderQuestions({text: 'Needs?', type: 'text', required: true});
    await fillFields({'Needs?': 'Service'});
    await pressControl('Finish');
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('shows a required question that blocks Finish in a later stage', async () => {
    const questions = buildQuestions({}, {text: 'Budget?', required: true});
    await renderStage('nextStep', {snapshot: {questions}});
    await pressControl('Finish');
    expect(getHeading('Budget?')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Choose an answer to finish.');
  });

  test('advances from a blocking question to the next required one', async () => {
    await renderQuestions({required: true}, {}, {text: 'Third', required: true});
    await pressControl('Finish');
    await pressControl('Yes', 'radio');
    await passAdvanceDelay();
    expect(getHeading('Third')).toBeOnTheScreen();
  });
});

describe('the rating', () => {
  test('advances once every criterion is rated', async () => {
    await renderStage('rating');
    await pressControl('Budget: 4 stars', 'radio');
    await passAdvanceDelay();
    expect(getHeading(NEXT_STEP_PROMPT)).toBeOnTheScreen();
  });

  test('leaves a note open that was begun before it advances', async () => {
    await renderStage('rating');
    await pressControl('Budget: 4 stars', 'radio');
    await pressControl('New note');
    await passAdvanceDelay();
    expect(screen.getByLabelText('Note text')).toBeOnTheScreen();
  });

  test('stays while a criterion is unrated', async () => {
    const criteria = [BUDGET, {id: createUuid(), name: 'Timing', weight: 1}];
    await renderStage('rating', {snapshot: {criteria}});
    await pressControl('Budget: 4 stars', 'radio');
    await passAdvanceDelay();
    expect(getHeading(RATING_PROMPT)).toBeOnTheScreen();
  });

  test('says that the lead is unrated instead of showing 0', async () => {
    await renderStage('rating');
    expect(screen.getByText('Not rated')).toBeOnTheScreen();
    expect(screen.queryByText('0')).not.toBeOnTheScreen();
  });
});

describe('the next step', () => {
  test.each(['Next', 'Finish', 'Close', 'Previous step'])('is stored by %s', async label => {
    const {getLead} = await renderStage('nextStep');
    await pressControl('Send a quote');
    await pressControl(label);
    expect(getLead().nextStep).toBe('Send a quote');
  });

  test('is stored when the app moves to the background', async () => {
    const {getLead, platform} = await renderStage('nextStep');
    await pressControl('Send a quote');
    await act(async () => platform.controls.setForeground(false));
    expect(getLead().nextStep).toBe('Send a quote');
  });
});

test('the consent stage opens the signature screen', async () => {
  const {getCurrentRoute} = await renderStage('consent');
  await pressControl('Hand over to sign');
  expect(getCurrentRoute().name).toBe(ROUTES.SIGNATURE);
});

test('the consent stage asks for the mail that a double opt-in needs', async () => {
  const purposes = [{id: 'email', channel: 'email', name: 'Email', text: 'Yes', isTicked: true}];
  const signedAt = '2020-04-20T10:00:00.000Z';
  const signature = {id: 'signature', kind: 'signature', signedAt, purposes, isDoubleOptIn: true};
  const {getCurrentRoute} = await renderStage('consent', {lead: {attachments: [signature]}});
  await pressControl(/^Send an email/);
  expect(getCurrentRoute().name).toBe(ROUTES.SEND_MATERIAL);
});

describe('the material stage', () => {
  test('finishes the report by sending the mail', async () => {
    const {getLead, getCurrentRoute} = await renderStage('material', {
      lead: {email: 'alex@probe.example'},
    });
    await pressControl('Send');
    expect(getLead().sentMails).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  test('disables Send without an address', async () => {
    await renderStage('material');
    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  });
});

describe('finishing with a linked lead', () => {
  async function finishReport(colleagueValues) {
    const colleague = buildLead({firstName: 'Kim', ...colleagueValues});
    const attachments = [{id: createUuid(), kind: 'signature'}];
    const context = await renderStage('rating', {
      lead: {ratings: RATINGS, attachments, conversationIds: [colleague.id]},
      otherLeads: [colleague],
    });
    await pressControl('Finish');
    return {...context, getColleague: () => context.getLead(colleague.id)};
  }

  test('copies the report to it on request, without the consent', async () => {
    const {getColleague} = await finishReport();
    await pressControl('Copy report');
    expect(getColleague()).toMatchObject({ratings: RATINGS, attachments: []});
  });

  test('copies nothing when the offer is declined', async () => {
    const {getColleague} = await finishReport();
    await pressControl('Don’t copy');
    expect(getColleague().ratings).toEqual([]);
  });

  test.each([{ratings: RATINGS}, {deleted: true}])('makes no offer if it has %j', async values => {
    const {getCurrentRoute} = await finishReport(values);
    expect(getCurrentRoute().name).toBe('Previous');
  });
});
