/**
 * Fills a team with marker values on a stack of its own that logs at the most verbose level, then
 * searches everything that is stored. Each source also has a test that finds a value which is
 * stored in plain text by design, so that an empty or unreadable source cannot pass.
 */
import {expect, test} from '@playwright/test';
import {mkdir} from 'node:fs/promises';
import {createTeam} from '../dev/stack/createTeam.mjs';
import {startTestStack} from '../dev/stack/startTestStack.mjs';
import {fillTeam} from './privacy/fillTeam.mjs';
import {ALL_MARKERS, CONTACT_MARKERS, findMarkers, MARKERS} from './privacy/markers.mjs';
import {
  readDatabase,
  readDeviceEntries,
  readLogLines,
  readMediaFiles,
  recordJobHistory,
} from './privacy/sources.mjs';
import {createDevice} from './support/device.mjs';
import {createLeadScreens} from './support/leads.mjs';
import {signIn} from './support/signIn.mjs';

const SETUP_TIMEOUT_MS = 300_000;
// Compression hides markers in images and workbooks, so their format signatures are searched.
const FILE_SIGNATURES = {
  jpeg: 'ffd8ffdb00',
  png: '89504e470d0a1a0a',
  pdf: '255044462d',
  zip: '504b0304',
};

// The tests share one setup, so they run in one worker.
test.describe.configure({mode: 'default'});

let stack, device, team, readableData, sources;

/** Shows the marker lead, and leaves another lead unsent in the outbox. */
async function fillDevice() {
  const {enterLead, getButton, getRow} = createLeadScreens(device);
  await signIn(device, team.admin);
  await getRow(`${CONTACT_MARKERS.firstName} ${CONTACT_MARKERS.lastName}`).click();
  await device.page.getByText(MARKERS.note).waitFor();
  await getButton('common:back').click();
  await device.setOffline(true);
  await enterLead({lastName: MARKERS.unsentLastName});
  await device.page.getByRole('heading', {name: MARKERS.unsentLastName}).waitFor();
}

function listReadableFormats(contents) {
  return Object.keys(FILE_SIGNATURES).filter(format =>
    contents.some(content => content.toString('hex', 0, 8).startsWith(FILE_SIGNATURES[format])),
  );
}

test.beforeAll(async ({browser}, testInfo) => {
  test.setTimeout(SETUP_TIMEOUT_MS);
  await mkdir(testInfo.outputDir, {recursive: true});
  const logPath = testInfo.outputPath('server.log');
  stack = await startTestStack({hasPreview: true, logPath, environment: {LOG_LEVEL: 'debug'}});
  await recordJobHistory(stack);
  team = await createTeam(stack.apiUrl);
  readableData = await fillTeam(stack, team);
  device = await createDevice({browser, previewUrl: stack.previewUrl, onError: console.error}, {});
  await fillDevice();

  sources = {
    database: await readDatabase(stack),
    mediaFiles: await readMediaFiles(stack),
    logLines: await readLogLines(logPath),
    deviceEntries: await readDeviceEntries(device),
  };
});

test.afterAll(async () => {
  await device?.context.close();
  await stack?.stop();
});

test.describe('no contact data is readable', () => {
  test('in the database, including every job that ran', () => {
    expect(findMarkers(sources.database)).toEqual([]);
  });

  test("in the media directory's files", () => {
    expect(findMarkers(sources.mediaFiles)).toEqual([]);
  });

  test("in the media directory's file names", () => {
    expect(findMarkers(sources.mediaFiles.map(({name}) => ({name, content: name})))).toEqual([]);
  });

  test('as an image or a document in the media directory', () => {
    expect(listReadableFormats(sources.mediaFiles.map(file => file.content))).toEqual([]);
  });

  test("in the API's and the worker's logs", () => {
    expect(findMarkers(sources.logLines)).toEqual([]);
  });

  test("in the device's key-value storage", () => {
    expect(findMarkers(sources.deviceEntries)).toEqual([]);
  });
});

test.describe('the search finds', () => {
  test("every stored marker in the API's answer", () => {
    const {voiceMemo, fileName, refusedValue, unsentLastName} = MARKERS;
    const leads = [{name: 'leads', content: readableData.leadsJson}];

    const absentMarkers = ALL_MARKERS.filter(marker => findMarkers(leads, [marker]).length === 0);

    expect(absentMarkers).toEqual([voiceMemo, fileName, refusedValue, unsentLastName]);
  });

  for (const [encoding, prefix] of [
    ['hex', ''],
    ['base64', ''],
    ['base64', 'a'],
    ['base64', 'ab'],
  ]) {
    test(`a marker in ${encoding} at byte offset ${prefix.length}`, () => {
      const content = Buffer.from(`${prefix}${MARKERS.note} text`).toString(encoding);

      expect(findMarkers([{name: 'text', content}])).toEqual([`text: ${MARKERS.note}`]);
    });
  }

  test('the formats of downloaded exports', () => {
    expect(listReadableFormats(readableData.exports)).toEqual(['pdf', 'zip']);
  });

  test("the team's name in the database", () => {
    expect(findMarkers(sources.database, [team.name])).toContain(`public.teams: ${team.name}`);
  });

  test("the member's id in a job that has finished", () => {
    const {id} = team.admin;

    expect(findMarkers(sources.database, [id])).toContain(`public.job_history: ${id}`);
  });

  test('a file for each upload, thumbnail and export', () => {
    const imageCount = 4;
    const voiceMemoCount = 1;

    expect(sources.mediaFiles).toHaveLength(
      2 * imageCount + voiceMemoCount + readableData.exports.length,
    );
  });

  test("the member's id in the API's log", () => {
    expect(findMarkers(sources.logLines, [team.admin.id])).not.toEqual([]);
  });

  test("the mail job in the worker's log", () => {
    expect(findMarkers(sources.logLines, ['sendMail'])).not.toEqual([]);
  });

  test("the event's id in the device's storage keys", () => {
    expect(findMarkers(sources.deviceEntries, [team.event.id])).not.toEqual([]);
  });
});
