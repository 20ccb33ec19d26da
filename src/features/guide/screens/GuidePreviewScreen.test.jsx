import {screen} from '@testing-library/react-native';
import {buildQuestions, CURRENT_EVENT} from '../../../app/testing/factories';
import {pressControl} from '../../../app/testing/userActions';
import {selectOutboxItems} from '../../../sync';
import {renderEditor} from '../testing/renderEditor';
import GuidePreviewScreen from './GuidePreviewScreen';

test('takes an answer without storing it', async () => {
  const {getState} = await renderEditor(GuidePreviewScreen, {
    questions: buildQuestions({}),
    params: {eventId: CURRENT_EVENT.id},
  });
  await pressControl('Yes', 'radio');
  expect(screen.getByRole('radio', {name: 'Yes'})).toBeChecked();
  expect(selectOutboxItems(getState())).toEqual([]);
});
