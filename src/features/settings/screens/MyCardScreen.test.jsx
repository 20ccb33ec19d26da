import {screen} from '@testing-library/react-native';
import {readQrCode} from '../../../../dev/testing/readQrCode';
import {buildSnapshot, CURRENT_MEMBER} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {pressControl} from '../../../app/testing/userActions';
import {ROUTES} from '../../../navigation/routes';
import MyCardScreen from './MyCardScreen';

test("shows the member's profile as a vCard code while offline", async () => {
  const members = [{...CURRENT_MEMBER, position: 'Geschäftsführerin', phone: '+49 30 1234567'}];
  await renderScreen(MyCardScreen, {snapshot: buildSnapshot({members}), isOnline: false});

  const text = await readQrCode(screen.getByRole('img', {name: /QR code/}));

  expect(text).toMatch(/^BEGIN:VCARD.*FN:Lena Fischer.*TITLE:Geschäftsführerin.*:\+49 30 1234567/s);
});

test('leads to the profile when it has neither a position nor a phone', async () => {
  const {getCurrentRoute} = await renderScreen(MyCardScreen);

  await pressControl(/^Add your position/);

  expect(getCurrentRoute().name).toBe(ROUTES.PROFILE);
});
