import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import SignatureCanvas from 'react-native-signature-canvas';
import DrawingPad from './DrawingPad';
import {createOpaquePng} from './images';
import {entries} from './testing/fileSystemMock';

jest.mock('@dr.pogodin/react-native-fs', () => require('./testing/fileSystemMock'));
jest.mock('react-native-signature-canvas', () => jest.fn());
jest.mock('./images', () => ({createOpaquePng: jest.fn()}));

const getCanvas = () => screen.UNSAFE_getByType(SignatureCanvas);

function renderPad(props) {
  const ref = createRef();
  const methodNames = [
    'draw',
    'erase',
    'changePenSize',
    'changePenColor',
    'readSignature',
    'getData',
  ];
  const canvas = Object.fromEntries(methodNames.map(name => [name, jest.fn()]));
  render(<DrawingPad ref={ref} {...props} />);
  getCanvas().props.ref.current = canvas;
  fireEvent(getCanvas(), 'loadEnd');
  return {ref, canvas};
}

test('changes the pen color without reloading the canvas', () => {
  const {canvas} = renderPad({penColor: '#000000'});
  screen.rerender(<DrawingPad penColor="#4338CA" />);
  expect(canvas.changePenColor).toHaveBeenLastCalledWith('#4338CA');
  expect(getCanvas().props.penColor).toBeUndefined();
});

test('switches to the eraser', () => {
  const {canvas} = renderPad({tool: 'pen'});
  screen.rerender(<DrawingPad tool="eraser" />);
  expect(canvas.erase).toHaveBeenCalledTimes(1);
});

test("exports the canvas's image on opaque white", async () => {
  const {ref} = renderPad();
  createOpaquePng.mockImplementation(async path => ({uri: `opaque ${entries.get(path)}`}));
  const exportPromise = ref.current.exportPng();
  getCanvas().props.onOK(`data:image/png;base64,${Buffer.from('strokes').toString('base64')}`);
  expect(await exportPromise).toEqual({uri: 'opaque strokes'});
});

test.each([
  [1, true],
  [3, false],
])('reports a stroke of %d points with isDot %s', (pointCount, isDot) => {
  const onDraw = jest.fn();
  const {canvas} = renderPad({onDraw});
  const strokes = [{points: Array.from({length: pointCount}, (_, x) => ({x, y: 0}))}];
  canvas.getData.mockImplementation(() => getCanvas().props.onGetData(JSON.stringify(strokes)));
  getCanvas().props.onEnd();
  expect(onDraw).toHaveBeenCalledWith({isDot});
});

test('exports null for an empty canvas', async () => {
  const exportPromise = renderPad().ref.current.exportPng();
  getCanvas().props.onEmpty();
  expect(await exportPromise).toBeNull();
});
