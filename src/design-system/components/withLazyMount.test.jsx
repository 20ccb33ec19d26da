import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import withLazyMount from './withLazyMount';

const LazySheet = withLazyMount(({isOpen}) => <Text>{isOpen ? 'open' : 'closed'}</Text>);

test('does not mount a sheet that has never been open', () => {
  render(<LazySheet isOpen={false} />);

  expect(screen.toJSON()).toBeNull();
});

test('keeps the sheet mounted after it closes', () => {
  render(<LazySheet isOpen />);

  screen.rerender(<LazySheet isOpen={false} />);

  expect(screen.getByText('closed')).toBeOnTheScreen();
});
