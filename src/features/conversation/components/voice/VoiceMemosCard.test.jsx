import {act, fireEvent, screen} from '@testing-library/react-native';
import {v4 as createUuid} from 'uuid';
import {pressControl} from '../../../../app/testing/userActions';
import {buildAttachment} from '../../testing/factories';
import {renderConversation} from '../../testing/renderLeadScreen';

const MEMO_DETAILS = {kind: 'voice', durationSec: 40, levels: [20, 80]};

async function renderOwnMemo() {
  const context = await renderConversation({isOnline: false});
  const {session, platform, getLead} = context;
  const change = {
    op: 'attachment.add',
    leadId: getLead().id,
    payload: {attachmentId: createUuid(), ...MEMO_DETAILS},
    file: {uri: platform.controls.createTemporaryFile(), mimeType: 'audio/mp4'},
  };
  await act(() => session.saveChanges([change]));
  await screen.findByRole('button', {name: 'Play voice memo'});
  return {...context, player: platform.player};
}

test('plays a memo that has not been uploaded, and shows the position', async () => {
  const {player} = await renderOwnMemo();
  await pressControl('Play voice memo');
  const [, {onProgress}] = player.startPlayback.mock.lastCall;
  act(() => onProgress({positionMs: 12_000}));
  expect(screen.getByText('0:12')).toBeOnTheScreen();
});

test('resumes a paused memo', async () => {
  const {player} = await renderOwnMemo();
  await pressControl('Play voice memo');
  await pressControl('Pause voice memo');
  await pressControl('Play voice memo');
  expect(player.resumePlayback).toHaveBeenCalledTimes(1);
});

test('seeks to the touched position', async () => {
  const {player} = await renderOwnMemo();
  const slider = screen.getByRole('adjustable');
  fireEvent(slider, 'layout', {nativeEvent: {layout: {width: 200}}});
  await act(async () => fireEvent(slider, 'responderRelease', {nativeEvent: {locationX: 150}}));
  expect(player.seekPlayback).toHaveBeenCalledWith(30_000);
});

test('stops playback when the recorder opens', async () => {
  const {player} = await renderOwnMemo();
  await pressControl('Play voice memo');
  await pressControl('Voice');
  expect(player.stopPlayback).toHaveBeenCalled();
});

test('stops playback when the memo is deleted', async () => {
  const {player} = await renderOwnMemo();
  await pressControl('Play voice memo');
  await pressControl('Delete voice memo');
  await pressControl('Delete');
  expect(player.stopPlayback).toHaveBeenCalled();
});

test.each([
  [{isUploaded: false, isOnline: true}, /Still on the phone that added it/],
  [{isUploaded: true, isOnline: false}, /when you are back online/],
  [{isUploaded: true, isOnline: true}, /Tap to try again/],
])('explains a missing file with %j', async ({isUploaded, isOnline}, expectedMessage) => {
  const memo = buildAttachment('voice', MEMO_DETAILS);
  const lead = {attachments: [memo], uploadedMediaIds: isUploaded ? [memo.id] : []};
  await renderConversation({lead, isOnline});
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Play voice memo'})).toBeDisabled();
});
