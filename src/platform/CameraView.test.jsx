import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, usePhotoOutput} from 'react-native-vision-camera';
import CameraView from './CameraView';

jest.mock('react-native-vision-camera', () => ({Camera: jest.fn(), usePhotoOutput: jest.fn()}));

const getCamera = () => screen.UNSAFE_getByType(Camera);

function renderCamera(props, device) {
  usePhotoOutput.mockReturnValue({capturePhotoToFile: async () => ({filePath: '/tmp/1.jpg'})});
  render(<CameraView purpose="card" {...props} />);
  getCamera().props.ref.current = {controller: {device: {hasTorch: true, maxZoom: 8, ...device}}};
}

test('reports the torch once the camera runs', () => {
  const onReady = jest.fn();
  renderCamera({onReady});
  fireEvent(getCamera(), 'started');
  expect(onReady).toHaveBeenCalledWith({hasTorch: true});
});

test('sets neither zoom nor torch before the camera runs', () => {
  renderCamera({isTorchOn: true});
  expect(getCamera().props).toMatchObject({zoom: undefined, torchMode: undefined});
});

test.each([
  ['card', 8, 1.6],
  ['card', 1, 1],
  ['photo', 8, undefined],
])('zooms a %s on a lens with maximum %d to %p', (purpose, maxZoom, expected) => {
  renderCamera({purpose}, {maxZoom});
  fireEvent(getCamera(), 'started');
  expect(getCamera().props.zoom).toBe(expected);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %p, sets the torch mode to %p', (hasTorch, expected) => {
  renderCamera({isTorchOn: true}, {hasTorch});
  fireEvent(getCamera(), 'started');
  expect(getCamera().props.torchMode).toBe(expected);
});

test.each(['stopped', 'interruptionStarted'])('reports the event %s as a stop', eventName => {
  const onStop = jest.fn();
  renderCamera({onStop});
  fireEvent(getCamera(), eventName);
  expect(onStop).toHaveBeenCalled();
});

test('is ready again after an interruption of a running camera', () => {
  const onReady = jest.fn();
  renderCamera({onReady});
  ['started', 'interruptionStarted', 'interruptionEnded'].forEach(eventName =>
    fireEvent(getCamera(), eventName),
  );
  expect(onReady).toHaveBeenCalledTimes(2);
});

test('is not ready after an interruption of a camera that has not started', () => {
  const onReady = jest.fn();
  renderCamera({onReady});
  fireEvent(getCamera(), 'interruptionEnded');
  expect(onReady).not.toHaveBeenCalled();
});

test('returns a photo as a file URI', async () => {
  const ref = createRef();
  renderCamera({ref});
  expect(await ref.current.takePhoto()).toEqual({uri: 'file:///tmp/1.jpg'});
});

test('reports a camera failure', () => {
  const onError = jest.fn();
  const error = new Error('The camera is disabled');
  renderCamera({onError});
  fireEvent(getCamera(), 'error', error);
  expect(onError).toHaveBeenCalledWith(error);
});

test('does not report a superseded torch change as a failure', () => {
  const onError = jest.fn();
  const error = new Error('androidx.camera.core.CameraControl$OperationCanceledException');
  renderCamera({onError});
  fireEvent(getCamera(), 'error', error);
  expect(onError).not.toHaveBeenCalled();
});
