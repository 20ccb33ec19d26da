import {screen} from '@testing-library/react-native';
import {buildQuestions, CURRENT_EVENT} from '../../../app/testing/factories';
import {pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import GuideEditorScreen from './GuideEditorScreen';

const OTHER_EVENT = {...CURRENT_EVENT, id: 'other', name: 'Packaging Days'};

function renderGuide() {
  return renderEditor(GuideEditorScreen, {
    events: [CURRENT_EVENT, OTHER_EVENT],
    questions: buildQuestions(
      {id: 'project', text: 'Project?'},
      {text: 'When?', condition: {questionId: 'project', values: [true]}},
      {text: 'Budget?'},
      {text: 'Packaging?', eventId: OTHER_EVENT.id},
    ),
  });
}

const listTexts = ({questions}) => questions.map(question => question.text);

test('shows the guide of the chosen event', async () => {
  await renderGuide();
  await pressControl('Event: Industry Expo');
  await pressControl('Packaging Days', 'radio');
  expect(screen.getByText('Packaging?')).toBeOnTheScreen();
});

test('saves a new order', async () => {
  const {getLastBody} = await renderGuide();
  await pressControl('Reorder');
  await pressControl('Move up: Budget?');
  await pressControl('Move up: Budget?');
  await pressControl('Save order');
  expect(listTexts(getLastBody())).toEqual(['Budget?', 'Project?', 'When?']);
});

test('explains why a question cannot move above its source', async () => {
  await renderGuide();
  await pressControl('Reorder');
  await pressControl('Move up: When?');
  expect(screen.getByText('A question stays below the one it depends on.')).toBeOnTheScreen();
});

test("replaces the guide with another event's only after a confirmation", async () => {
  const {getLastBody} = await renderGuide();
  await pressControl('Copy from another event');
  await pressControl('Packaging Days', 'radio');
  expect(getLastBody()).toBeUndefined();
  await pressControl('Replace');
  expect(listTexts(getLastBody())).toEqual(['Packaging?']);
});
