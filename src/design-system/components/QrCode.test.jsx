import {screen} from '@testing-library/react-native';
import {readQrCode} from '../../../dev/testing/readQrCode';
import {QrCode} from '..';
import {renderComponent} from '../testing/renderComponent';

test.each([
  ['a link', 'https://fairjot.example/join#ABC234'],
  ['non-ASCII text', 'FN:Zoë Müller-Łęcka 山田 100%\r\nORG:Größe & Söhne 🙂'],
])('draws %s so that a scanner reads it unchanged', async (_description, value) => {
  renderComponent(<QrCode value={value} label="Code" />);

  expect(await readQrCode(screen.getByRole('img', {name: 'Code'}))).toBe(value);
});
