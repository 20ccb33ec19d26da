import {Linking} from 'react-native';
import {links} from './links';

const URL = 'fairjot://join?server=https://leads.acme.example#K7M4QX';

test('reports the link that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(URL);

  expect(await new Promise(links.subscribe)).toBe(URL);
});

test('reports only the later link after a launch without one', async () => {
  const listener = jest.fn();
  Linking.getInitialURL.mockResolvedValue(null);
  links.subscribe(listener);
  await Linking.getInitialURL();

  Linking.addEventListener.mock.lastCall[1]({url: URL});

  expect(listener.mock.calls).toEqual([[URL]]);
});
