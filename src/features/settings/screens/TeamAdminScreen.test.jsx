import {screen} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import TeamAdminScreen from './TeamAdminScreen';

test.each([
  [/^Branding/, ROUTES.BRANDING],
  [/^Discussion guide/, ROUTES.GUIDE_EDITOR],
  [/^Rating criteria/, ROUTES.CRITERIA_EDITOR],
  [/^Email templates/, ROUTES.MAIL_TEMPLATES],
  [/^Consent/, ROUTES.CONSENT_EDITOR],
  [/^Export/, ROUTES.EXPORT],
  [/^API tokens/, ROUTES.API_TOKENS],
  [/^Retention/, ROUTES.RETENTION],
])('the row %s opens %s', async (name, expectedRoute) => {
  const {getCurrentRoute} = await renderScreen(TeamAdminScreen);
  await pressControl(name);
  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('shows no rows to a member', async () => {
  await renderScreen(TeamAdminScreen, {snapshot: buildSnapshot({role: 'member'})});
  expect(screen.queryByText('Branding')).not.toBeOnTheScreen();
});
