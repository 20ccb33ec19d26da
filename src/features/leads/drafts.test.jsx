import {createTombstone} from '@fairjot/domain';
import {screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../../dev/testing/createFakePlatform';
import {buildLead, buildSnapshot} from '../../app/testing/factories';
import {listOperations, receiveLead} from '../../app/testing/leadChanges';
import {renderScreen} from '../../app/testing/renderScreen';
import {pressControl, typeText} from '../../app/testing/userActions';
import {ROUTES} from '../../navigation/routes';
import {selectCurrentLeads} from '../../sync';
import {NoteSheet} from '../conversation';
import VoiceMemoScreen from '../conversation/screens/VoiceMemoScreen';
import {FollowUpSheet} from '../followUps';
import {ForwardSheet} from '../forwarding';
import {buildRecipient} from '../forwarding/testing/factories';
import DraftNotice from './components/DraftNotice';
import LeadEditScreen from './screens/LeadEditScreen';

const LEAD = buildLead({firstName: 'Alex', lastName: 'Probe', version: 1});
const LEAD_OPTIONS = {leads: [LEAD], params: {leadId: LEAD.id}};

const OpenNoteSheet = () => <NoteSheet isOpen leadId={LEAD.id} onClose={() => {}} />;
const OpenFollowUpSheet = () => <FollowUpSheet isOpen lead={LEAD} onClose={() => {}} />;

async function typeInto(Component, label, text, options = LEAD_OPTIONS) {
  const app = await renderScreen(Component, options);
  await typeText(label, text);
  return app;
}

/** Ends the session as an expiry does, and renders `Component` from what is on disk. */
async function restartApp({session, platform}, Component, options = LEAD_OPTIONS) {
  await session.close();
  screen.unmount();
  const {disk} = platform.controls;
  return renderScreen(Component, {...options, platform: createFakePlatform({disk})});
}

describe('Lead edit', () => {
  test('restores the input as it was typed', async () => {
    const app = await typeInto(LeadEditScreen, 'Email', 'alex@pro');
    await restartApp(app, LeadEditScreen);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('alex@pro');
  });

  test('saves a restored new lead', async () => {
    const app = await typeInto(LeadEditScreen, 'Company', 'Probe AG', {});
    const {getState} = await restartApp(app, LeadEditScreen, {});
    await pressControl('Save');
    expect(selectCurrentLeads(getState())).toMatchObject([{company: 'Probe AG'}]);
  });

  test('links a restored colleague to the first person', async () => {
    const options = {leads: [LEAD], params: {colleagueId: LEAD.id}};
    const app = await typeInto(LeadEditScreen, 'Last name', 'Muster', options);
    const {getState} = await restartApp(app, LeadEditScreen, options);
    await pressControl('Save');
    expect(selectCurrentLeads(getState())).toContainEqual(
      expect.objectContaining({lastName: 'Muster', conversationIds: [LEAD.id]}),
    );
  });

  test('leads back to an unsaved colleague', async () => {
    const options = {leads: [LEAD], params: {colleagueId: LEAD.id}};
    const app = await typeInto(LeadEditScreen, 'Last name', 'Muster', options);
    const {getCurrentRoute} = await restartApp(app, DraftNotice);
    await pressControl('Finish the colleague of Alex Probe');
    expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEAD_EDIT, params: options.params});
  });

  test('bases restored input on the version that the user saw', async () => {
    const app = await typeInto(LeadEditScreen, 'City', 'Bonn');
    await receiveLead(app.session, {...LEAD, city: 'Köln'});
    const {getState} = await restartApp(app, LeadEditScreen);
    await pressControl('Save');
    expect(listOperations(getState())).toMatchObject([
      {version: 1, payload: {fields: {city: 'Bonn'}}},
    ]);
  });

  test('restores the input of a merged lead on its survivor', async () => {
    const survivor = buildLead();
    const app = await typeInto(LeadEditScreen, 'City', 'Bonn');
    const tombstone = {...createTombstone(LEAD), mergedIntoId: survivor.id, version: 2};
    await restartApp(app, LeadEditScreen, {
      leads: [survivor, tombstone],
      params: {leadId: survivor.id},
    });
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Bonn');
  });

  test.each([[['Save']], [['Close', 'Discard']]])('leaves no draft after %j', async names => {
    const app = await typeInto(LeadEditScreen, 'City', 'Bonn');
    for (const name of names) {
      await pressControl(name);
    }
    await restartApp(app, DraftNotice);
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('the notice after a restart', () => {
  test('opens Lead edit', async () => {
    const app = await typeInto(LeadEditScreen, 'City', 'Bonn');
    const {getCurrentRoute} = await restartApp(app, DraftNotice);
    await pressControl('Finish your changes to Alex Probe');
    expect(getCurrentRoute()).toMatchObject({name: ROUTES.LEAD_EDIT, params: {leadId: LEAD.id}});
  });

  test('opens the note, which is saved once', async () => {
    const app = await typeInto(OpenNoteSheet, 'Note text', 'Wants a quote');
    const {getState} = await restartApp(app, DraftNotice);
    await pressControl('Finish your note on Alex Probe');
    await pressControl('Save note');
    expect(selectCurrentLeads(getState())[0].notes).toMatchObject([{text: 'Wants a quote'}]);
  });

  test('opens the follow-up', async () => {
    const app = await typeInto(OpenFollowUpSheet, 'Next step', 'Visit in May');
    const {getState} = await restartApp(app, DraftNotice);
    await pressControl('Finish your follow-up for Alex Probe');
    await pressControl('Save');
    expect(selectCurrentLeads(getState())[0].nextStep).toBe('Visit in May');
  });

  test('disappears when the lead is erased', async () => {
    const app = await typeInto(OpenNoteSheet, 'Note text', 'Wants a quote');
    const {session} = await restartApp(app, DraftNotice);
    await receiveLead(session, createTombstone(LEAD));
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('a forward', () => {
  const NOTICE = 'Finish forwarding Alex Probe';
  const OTHER_LEAD = buildLead({lastName: 'Olsen'});
  const recipients = [
    buildRecipient(),
    buildRecipient({name: 'Luca Romano', email: 'luca@acme.example'}),
  ];
  const options = {
    leads: [LEAD, OTHER_LEAD],
    snapshot: buildSnapshot({recipients}),
    isOnline: false,
  };
  const forwardPayload = {message: 'Please call', recipientId: recipients[1].id};

  async function typeMessage(leads) {
    const OpenForwardSheet = () => <ForwardSheet isOpen leads={leads} onClose={() => {}} />;
    const app = await typeInto(OpenForwardSheet, 'Message (optional)', 'Please call', options);
    await pressControl(/Luca Romano/, 'radio');
    return app;
  }

  test('is restored with its message and its recipient', async () => {
    const {getState} = await restartApp(await typeMessage([LEAD]), DraftNotice, options);
    await pressControl(NOTICE);
    await pressControl('Forward');
    expect(listOperations(getState())).toMatchObject([{leadId: LEAD.id, payload: forwardPayload}]);
  });

  test('is restored with all selected leads', async () => {
    const {getState} = await restartApp(await typeMessage(options.leads), DraftNotice, options);
    await pressControl(NOTICE);
    await pressControl('Forward 2 leads');
    expect(listOperations(getState())).toMatchObject([{leadId: LEAD.id}, {leadId: OTHER_LEAD.id}]);
  });

  test('is restored without a lead that was deleted meanwhile', async () => {
    const {session} = await restartApp(await typeMessage(options.leads), DraftNotice, options);
    await receiveLead(session, {...OTHER_LEAD, deleted: true});
    await pressControl(NOTICE);
    expect(screen.getByRole('button', {name: 'Forward'})).toBeOnTheScreen();
  });

  test.each([[['Forward']], [['Dismiss', 'Discard']]])('leaves no draft after %j', async names => {
    const {session} = await restartApp(await typeMessage([LEAD]), DraftNotice, options);
    for (const name of [NOTICE, ...names]) {
      await pressControl(name);
    }
    expect(session.drafts.listDrafts()).toEqual([]);
  });
});

describe('a voice memo', () => {
  const LOST_MESSAGE = /^Your voice memo on Alex Probe was lost/;

  async function startRecording() {
    const app = await renderScreen(VoiceMemoScreen, LEAD_OPTIONS);
    await pressControl('Start recording');
    return app;
  }

  /** A killed app never stops its recorder. */
  async function killAppDuringRecording() {
    const app = await startRecording();
    app.platform.recorder.stopRecording.mockReturnValue(new Promise(() => {}));
    return restartApp(app, DraftNotice);
  }

  test('that a killed app has lost can be recorded again', async () => {
    const {getCurrentRoute} = await killAppDuringRecording();
    await pressControl(LOST_MESSAGE);
    expect(getCurrentRoute()).toMatchObject({name: ROUTES.VOICE_MEMO, params: {leadId: LEAD.id}});
  });

  test('is reported as lost only once', async () => {
    const app = await killAppDuringRecording();
    await pressControl(LOST_MESSAGE);
    await restartApp(app, DraftNotice);
    expect(screen.queryByText(LOST_MESSAGE)).not.toBeOnTheScreen();
  });

  test.each([[['Stop and save']], [['Discard recording', 'Discard']]])(
    'leaves no draft after %j',
    async names => {
      const {session} = await startRecording();
      for (const name of names) {
        await pressControl(name);
      }
      expect(session.drafts.listDrafts()).toEqual([]);
    },
  );

  test('that an expiring session has saved is not reported as lost', async () => {
    const {session, platform, getState} = await startRecording();
    await session.close();
    screen.unmount();
    await waitFor(() => expect(selectCurrentLeads(getState())[0].attachments).toHaveLength(1));

    await renderScreen(DraftNotice, {
      leads: selectCurrentLeads(getState()),
      platform: createFakePlatform({disk: platform.controls.disk}),
    });

    expect(screen.queryByText(LOST_MESSAGE)).not.toBeOnTheScreen();
  });
});
