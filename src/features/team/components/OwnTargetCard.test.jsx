import {screen} from '@testing-library/react-native';
import {buildLead, buildSnapshot, COLLEAGUE, CURRENT_MEMBER} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {buildTarget} from '../testing/factories';
import OwnTargetCard from './OwnTargetCard';

const leads = [buildLead({favorite: true}), buildLead(), buildLead({ownerId: COLLEAGUE.id})];

function renderCard(target) {
  const targets = [buildTarget({memberId: CURRENT_MEMBER.id, ...target})];
  return renderScreen(OwnTargetCard, {leads, snapshot: buildSnapshot({targets})});
}

test.each([
  [{goal: 25}, 'Your target, 2 of 25 leads'],
  [{goal: 2}, 'Target reached, 2 of 2 leads'],
  [{goal: 3, metric: 'favorites'}, 'Your target, 1 of 3 favorites'],
])('shows the own target %j as "%s"', async (target, expectedName) => {
  await renderCard(target);

  expect(screen.getByRole('button')).toHaveAccessibleName(expectedName);
});

test('renders nothing when only the team has a target', async () => {
  await renderCard({memberId: null});

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});
