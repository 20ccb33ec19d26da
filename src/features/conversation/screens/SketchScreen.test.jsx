import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../../app/testing/userActions';
import {selectUploadItem} from '../../../sync';
import {renderLeadScreen} from '../testing/renderLeadScreen';
import SketchScreen from './SketchScreen';

async function drawSketch() {
  const context = await renderLeadScreen(SketchScreen);
  fireEvent(screen.getByTestId('drawing-pad'), 'draw', {isDot: false});
  return context;
}

test('queues the sketch as a PNG', async () => {
  const {getLead, getState} = await drawSketch();
  await pressControl('Save sketch');
  const {upload} = selectUploadItem(getState(), getLead().attachments[0].id);
  expect(upload).toMatchObject({kind: 'sketch', mimeType: 'image/png'});
});

test.each([
  ['Close', 'Discard your changes?'],
  ['Clear', 'Clear the whole sketch?'],
])('asks before %s loses the drawing', async (label, expectedQuestion) => {
  await drawSketch();
  await pressControl(label);
  expect(screen.getByText(expectedQuestion)).toBeOnTheScreen();
});
