import {act, fireEvent, screen} from '@testing-library/react-native';
import {readQrCode} from '../../../../dev/testing/readQrCode';
import {pressControl} from '../../../app/testing/userActions';
import {i18n} from '../../../i18n';
import {CONSENT_SETTINGS, EMAIL_PURPOSE, PHONE_PURPOSE} from '../testing/consentFactories';
import {renderLeadScreen} from '../testing/renderLeadScreen';
import SignatureScreen from './SignatureScreen';

function renderForm({settings, ...options} = {}) {
  const snapshot = {team: {...CONSENT_SETTINGS, ...settings}};
  return renderLeadScreen(SignatureScreen, {snapshot, ...options});
}

async function saveSignature(label = 'Save signature') {
  fireEvent(screen.getByTestId('drawing-pad'), 'draw', {isDot: false});
  await pressControl(label);
}

describe('the purposes', () => {
  test('start unticked, and need no tick to sign', async () => {
    const {getLead} = await renderForm();
    await saveSignature();
    expect(getLead().attachments[0].purposes).toMatchObject([{isTicked: false}, {isTicked: false}]);
  });

  test('are stored as shown and ticked', async () => {
    const {getLead} = await renderForm();
    await pressControl('Acme may email me', 'checkbox');
    await pressControl('Deutsch', 'tab');
    await saveSignature('Unterschrift speichern');
    expect(getLead().attachments[0]).toMatchObject({
      language: 'de',
      consentTextSnapshot: 'Ich willige ein.',
      privacyUrl: CONSENT_SETTINGS.privacyUrl,
      purposes: [
        {id: EMAIL_PURPOSE.id, text: 'Acme darf mir schreiben', isTicked: true},
        {id: PHONE_PURPOSE.id, text: 'Acme darf mich anrufen', isTicked: false},
      ],
    });
  });

  test('announce the double opt-in after the signature', async () => {
    await renderForm({settings: {isDoubleOptIn: true}});
    await pressControl('Acme may email me', 'checkbox');
    await saveSignature();
    expect(screen.getByText(/confirm the link/)).toBeOnTheScreen();
  });
});

describe('the language', () => {
  test("starts as the lead's", async () => {
    await renderForm({lead: {language: 'de'}});
    expect(screen.getByText('Ich willige ein.')).toBeOnTheScreen();
  });

  test('is one in which the team has a text', async () => {
    await renderForm({lead: {language: 'de'}, settings: {consentTexts: {de: '', en: 'I agree.'}}});
    expect(screen.getByText('I agree.')).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('also applies to the sheets', async () => {
    await renderForm({lead: {language: 'de', firstName: '', lastName: ''}});
    await saveSignature('Unterschrift speichern');
    await pressControl('Fertig');
    expect(screen.getByText(i18n.t('errors:REQUIRED', {lng: 'de'}))).toBeOnTheScreen();
  });

  test("does not change the app's", async () => {
    await renderForm();
    await pressControl('Deutsch', 'tab');
    expect(i18n.language).toBe('en');
  });

  test("becomes the lead's when the visitor has chosen it", async () => {
    const {getLead} = await renderForm();
    await pressControl('Deutsch', 'tab');
    await saveSignature('Unterschrift speichern');
    expect(getLead().language).toBe('de');
  });

  test('is not written to the lead without a choice', async () => {
    const {getLead} = await renderForm();
    await saveSignature();
    expect(getLead().language).toBe('');
  });
});

describe('the privacy notice', () => {
  const readCode = () => readQrCode(screen.getByRole('img', {name: /QR code/}));

  test('opens inside the app', async () => {
    await renderForm({isOnline: true});
    await pressControl('Privacy notice', 'link');
    expect(screen.getByTestId('web-viewer').props.url).toBe(CONSENT_SETTINGS.privacyUrl);
  });

  test('is a QR code while the device is offline', async () => {
    await renderForm({isOnline: false});
    await pressControl('Privacy notice', 'link');
    expect(await readCode()).toBe(CONSENT_SETTINGS.privacyUrl);
  });

  test('is a QR code when the page does not load', async () => {
    await renderForm({isOnline: true});
    await pressControl('Privacy notice', 'link');
    await act(() => screen.getByTestId('web-viewer').props.onError());
    expect(await readCode()).toBe(CONSENT_SETTINGS.privacyUrl);
  });

  test('leaves the ticks as they were', async () => {
    await renderForm();
    await pressControl('Acme may call me', 'checkbox');
    await pressControl('Privacy notice', 'link');
    await pressControl('Back to signing');
    expect(screen.getByRole('checkbox', {name: 'Acme may call me'})).toBeChecked();
  });
});
