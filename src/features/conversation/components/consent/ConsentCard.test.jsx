import {createConsentSnapshot} from '@fairjot/domain';
import {fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../../app/testing/renderScreen';
import {CONSENT_SETTINGS} from '../../testing/consentFactories';
import ConsentCard from './ConsentCard';

const SNAPSHOT = createConsentSnapshot(CONSENT_SETTINGS, 'en', []);

test.each([
  [100, 1],
  [200, 0],
])('at an offset of %i of 200, shows the scroll hint %i times', async (offset, expectedCount) => {
  await renderScreen(() => <ConsentCard snapshot={SNAPSHOT} />);
  const content = screen.getByText(SNAPSHOT.consentTextSnapshot);

  fireEvent(content, 'layout', {nativeEvent: {layout: {height: 200}}});
  fireEvent(content, 'contentSizeChange', 300, 400);
  fireEvent.scroll(content, {nativeEvent: {contentOffset: {y: offset}}});

  expect(screen.queryAllByText('Scroll down for your choices')).toHaveLength(expectedCount);
});
