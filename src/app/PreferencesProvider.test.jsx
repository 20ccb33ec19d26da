import {fireEvent, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../../dev/testing/createFakePlatform';
import {Text} from '../design-system';
import {renderComponent} from '../design-system/testing/renderComponent';
import PreferencesProvider from './PreferencesProvider';

function renderWithOneReadFailure() {
  const getMany = jest.fn().mockRejectedValueOnce(new Error('I/O error')).mockResolvedValue({});
  return renderComponent(
    <PreferencesProvider>
      <Text>Content</Text>
    </PreferencesProvider>,
    {...createFakePlatform(), openStorage: () => ({getMany, setMany: async () => {}})},
  );
}

test('hides the splash screen when the preferences cannot be read', async () => {
  const {platform} = renderWithOneReadFailure();
  await screen.findByRole('button', {name: 'Try again'});
  expect(platform.splash.hideSplash).toHaveBeenCalled();
});

test('renders its children after a successful retry', async () => {
  renderWithOneReadFailure();
  fireEvent.press(await screen.findByRole('button', {name: 'Try again'}));
  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('records the built-in server on the first start', async () => {
  const platform = createFakePlatform({apiUrl: 'https://fairjot.example/api/v1'});
  renderComponent(
    <PreferencesProvider>
      <Text>Content</Text>
    </PreferencesProvider>,
    platform,
  );
  await screen.findByText('Content');

  const {servers} = await platform.openStorage('device-v1').getMany(['servers']);

  expect(JSON.parse(servers).usedOrigins).toEqual(['https://fairjot.example']);
});
