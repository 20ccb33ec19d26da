import {act, renderHook} from '@testing-library/react-native';
import {createFakePlatform} from '../../../../dev/testing/createFakePlatform';
import {buildQuestions} from '../../../app/testing/factories';
import {PlatformContext} from '../../../contexts';
import {buildAnswer} from '../testing/factories';
import {useAnswerDraft} from './useAnswerDraft';

jest.useFakeTimers();

const [QUESTION] = buildQuestions({type: 'text'});

function renderDraft() {
  const platform = createFakePlatform();
  const saveAnswer = jest.fn(async () => true);
  const hook = renderHook(lead => useAnswerDraft({...lead, saveAnswer}), {
    initialProps: {answers: [], version: 1},
    wrapper: ({children}) => <PlatformContext value={platform}>{children}</PlatformContext>,
  });
  const typeText = text => act(() => hook.result.current.changeInput(QUESTION, text));
  return {...hook, saveAnswer, typeText};
}

const pauseTyping = () => act(() => jest.advanceTimersByTimeAsync(1000));

test('saves once after a pause in typing', async () => {
  const {saveAnswer, typeText} = renderDraft();
  typeText('Fa');
  typeText('Fast');
  await pauseTyping();
  expect(saveAnswer.mock.calls).toMatchObject([[{value: 'Fast'}, 1]]);
});

test('leaves the input untrimmed after a save', async () => {
  const {result, typeText} = renderDraft();
  typeText('Fast ');
  await pauseTyping();
  expect(result.current).toMatchObject({isUnsaved: false, draft: {input: 'Fast '}});
});

test("saves with the version at which typing began, so a teammate's answer conflicts", async () => {
  const {rerender, saveAnswer, typeText} = renderDraft();
  typeText('Fa');
  rerender({answers: [buildAnswer(QUESTION, 'Cheap')], version: 2});
  typeText('Fast');
  await pauseTyping();
  expect(saveAnswer).toHaveBeenCalledWith(expect.anything(), 1);
});

test("does not repeat a saved draft over a teammate's later answer", async () => {
  const {result, rerender, saveAnswer, typeText} = renderDraft();
  typeText('Fast');
  await pauseTyping();
  rerender({answers: [buildAnswer(QUESTION, 'Cheap')], version: 3});
  await act(() => result.current.closeDraft());
  expect(saveAnswer).toHaveBeenCalledTimes(1);
});
