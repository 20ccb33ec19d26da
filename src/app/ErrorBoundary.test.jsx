import {screen} from '@testing-library/react-native';
import {Text} from '../design-system';
import ErrorBoundary from './ErrorBoundary';
import {renderScreen} from './testing/renderScreen';
import {pressControl} from './testing/userActions';

async function renderCrashedScreen() {
  const fault = {isActive: true};
  function FaultyScreen() {
    if (fault.isActive) {
      throw new Error('FaultyScreen failed to render');
    }
    return <Text>Content</Text>;
  }
  await renderScreen(() => (
    <ErrorBoundary>
      <FaultyScreen />
    </ErrorBoundary>
  ));
  return fault;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('replaces a screen that throws with an explanation', async () => {
  await renderCrashedScreen();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('renders the screen again on a retry', async () => {
  const fault = await renderCrashedScreen();
  fault.isActive = false;
  await pressControl('Try again');
  expect(screen.getByText('Content')).toBeOnTheScreen();
});
