import {fireEvent, render, screen} from '@testing-library/react-native';
import {WebView} from 'react-native-webview';
import WebViewer from './WebViewer';

jest.mock('react-native-webview', () => ({WebView: jest.fn()}));

test.each([
  ['https://probe.example/products', true],
  ['HTTP://probe.example', true],
  ['file:///app/Documents/media/1.jpg', false],
  ['intent://scan#Intent;end', false],
])('decides on a navigation to %s with %p', (url, expected) => {
  render(<WebViewer url="https://probe.example" />);
  expect(screen.UNSAFE_getByType(WebView).props.onShouldStartLoadWithRequest({url})).toBe(expected);
});

test('reports an error instead of loading a first URL that is not HTTP', () => {
  const onError = jest.fn();
  render(<WebViewer url="file:///app/Documents/media/1.jpg" onError={onError} />);
  expect(screen.toJSON()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

test.each(['renderProcessGone', 'contentProcessDidTerminate'])('reports %s as an error', name => {
  const onError = jest.fn();
  render(<WebViewer url="https://probe.example" onError={onError} />);
  fireEvent(screen.UNSAFE_getByType(WebView), name);
  expect(onError).toHaveBeenCalledTimes(1);
});
