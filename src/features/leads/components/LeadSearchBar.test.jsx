import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../app/testing/renderScreen';
import LeadSearchBar from './LeadSearchBar';

const SearchBarWithLeads = () => <LeadSearchBar leadCount={24} query="" onChange={() => {}} />;

test.each([
  [600, 'Search 24 leads'],
  [150, '24 leads'],
])('an input of %i points has the placeholder "%s"', async (width, placeholder) => {
  await renderScreen(SearchBarWithLeads);

  fireEvent(screen.getByLabelText('Search leads'), 'layout', {nativeEvent: {layout: {width}}});

  expect(screen.getByPlaceholderText(placeholder)).toBeOnTheScreen();
});
