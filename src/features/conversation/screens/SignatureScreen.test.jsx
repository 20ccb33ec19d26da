import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildSnapshot} from '../../../app/testing/factories';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {fillStorage, renderLeadScreen} from '../testing/renderLeadScreen';
import SignatureScreen from './SignatureScreen';

const CONSENT_TEXT = buildSnapshot().team.consentTexts.en;

const drawStroke = (stroke = {isDot: false}) =>
  fireEvent(screen.getByTestId('drawing-pad'), 'draw', stroke);
const getSaveButton = () => screen.getByRole('button', {name: 'Save signature'});

test('stores the text that was shown, even if an admin has changed it since', async () => {
  const {session, getLead} = await renderLeadScreen(SignatureScreen);
  await act(() =>
    session.saveTeamChange({data: buildSnapshot({team: {consentTexts: {de: '', en: 'Newer'}}})}),
  );
  expect(screen.getByText(CONSENT_TEXT)).toBeOnTheScreen();
  drawStroke();
  await pressControl('Save signature');
  expect(getLead().attachments).toMatchObject([
    {kind: 'signature', signerName: 'Alex Probe', consentTextSnapshot: CONSENT_TEXT},
  ]);
});

test('stays in front of the lead until the device has been handed back', async () => {
  const {getCurrentRoute} = await renderLeadScreen(SignatureScreen);
  drawStroke();
  await pressControl('Save signature');
  expect(screen.getByText('Thank you')).toBeOnTheScreen();
  await pressControl('Done');
  expect(getCurrentRoute().name).toBe('Previous');
});

describe('when the visitor declines', () => {
  test('asks for the device back instead of showing the lead', async () => {
    await renderLeadScreen(SignatureScreen);
    await pressControl('Close');
    expect(screen.getByText(/No signature was saved/)).toBeOnTheScreen();
  });

  test('asks for the device back after a discarded signature', async () => {
    await renderLeadScreen(SignatureScreen);
    drawStroke();
    await pressControl('Close');
    await pressControl(/^Discard/);
    expect(screen.getByText(/No signature was saved/)).toBeOnTheScreen();
  });

  test('returns to the lead once the device has been handed back', async () => {
    const {getCurrentRoute} = await renderLeadScreen(SignatureScreen);
    await pressControl('Close');
    await pressControl('Done');
    expect(getCurrentRoute().name).toBe('Previous');
  });
});

test('does not count a dot as a signature', async () => {
  await renderLeadScreen(SignatureScreen);
  drawStroke({isDot: true});
  expect(getSaveButton()).toBeDisabled();
});

test('asks for the signer when the lead has no name', async () => {
  const {getLead} = await renderLeadScreen(SignatureScreen, {lead: {firstName: '', lastName: ''}});
  drawStroke();
  await pressControl('Save signature');
  await fillFields({'Full name': ' Kim  Probe '});
  await pressControl('Done');
  await pressControl('Save signature');
  expect(getLead().attachments).toMatchObject([{signerName: 'Kim Probe'}]);
});

test('cannot save after the pad is cleared', async () => {
  await renderLeadScreen(SignatureScreen);
  drawStroke();
  await pressControl('Clear');
  expect(getSaveButton()).toBeDisabled();
});

test('does not count an eraser stroke as a signature', async () => {
  await renderLeadScreen(SignatureScreen);
  await pressControl('Eraser', 'radio');
  drawStroke();
  expect(getSaveButton()).toBeDisabled();
});

test('stores no consent for a signature that was erased completely', async () => {
  const {platform, getLead} = await renderLeadScreen(SignatureScreen);
  drawStroke();
  platform.controls.exportDrawing.mockResolvedValue(null);
  await pressControl('Save signature');
  expect(screen.getByText(/nothing to save/)).toBeOnTheScreen();
  expect(getLead().attachments).toEqual([]);
});

test('keeps the signature on the pad when storage is full', async () => {
  const {platform} = await renderLeadScreen(SignatureScreen);
  drawStroke();
  fillStorage(platform);
  await pressControl('Save signature');
  expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
  expect(getSaveButton()).toBeEnabled();
});
