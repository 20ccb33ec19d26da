import {randomUUID} from 'node:crypto';
import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {setImmediate} from 'node:timers/promises';
import {strFromU8, unzipSync} from 'fflate';
import {describe, expect, test} from 'vitest';
import {writeEventArchive} from '../../src/exports/archive/writeArchives.js';
import {writeZip} from '../../src/exports/archive/writeZip.js';
import {completeExport, downloadExport, requestExport} from '../support/exports.js';
import {createTeam} from '../support/factories.js';
import {saveLead} from '../support/leads.js';
import {JPEG, uploadMedia} from '../support/media.js';
import {parseExcel} from './parsers.js';
import {buildAttachment, buildLead, buildSignature, runWriter} from './reportFactories.js';

const LEAD_ID = '1a2b3c4d-0000-4000-8000-000000000000';
const CONTENT = Buffer.from('content');

async function exportEntries(attributes, media) {
  return unzipSync(
    await runWriter(writeEventArchive, [buildLead({id: LEAD_ID, ...attributes})], {media}),
  );
}

test("holds an event's workbook and uploaded files", async () => {
  const {admin, event} = await createTeam();
  const id = randomUUID();
  const lead = await saveLead(admin, event, {lastName: 'Köhler'}, {cardImageId: id});
  await uploadMedia(admin, {id, kind: 'card', leadId: lead.id, content: JPEG}).expect(200);

  const exportState = await completeExport(admin, requestExport(admin, event, {format: 'zip'}));

  const entries = unzipSync((await downloadExport(exportState)).body);
  expect(Object.keys(entries)).toEqual([
    'Leads.xlsx',
    `Köhler (${lead.id.slice(0, 8)})/Card 1.jpg`,
  ]);
  expect(await parseExcel(Buffer.from(entries['Leads.xlsx']))).toMatchObject([
    {'Last name': 'Köhler'},
  ]);
});

test('names each file by its lead and kind', async () => {
  const attachments = [
    ...['photo', 'photo', 'voice', 'sketch'].map(kind => buildAttachment(kind)),
    buildSignature(),
  ];
  const media = Object.fromEntries(attachments.map(({id}) => [id, CONTENT]));

  const entries = await exportEntries({company: 'Nordwerk', attachments}, media);

  expect(Object.keys(entries).slice(1)).toEqual(
    ['Photo 1', 'Photo 2', 'Voice memo 1', 'Sketch 1', 'Signature 1'].map(
      name => `Probe Alex, Nordwerk (1a2b3c4d)/${name}.png`,
    ),
  );
});

test.each([
  ['../../etc', 'etc'],
  ['C:\\a|b?', 'C a b'],
  ['', 'Lead without a name'],
  ['😀'.repeat(100), '😀'.repeat(60)],
])('turns the name %j into a safe directory name', async (lastName, expectedName) => {
  const entries = await exportEntries(
    {firstName: '', lastName, cardImageId: 'card'},
    {card: CONTENT},
  );

  expect(Object.keys(entries)).toContain(`${expectedName} (1a2b3c4d)/Card 1.png`);
});

test('lists the files that the server does not have', async () => {
  const entries = await exportEntries({attachments: [buildAttachment('photo')]}, {});

  expect(strFromU8(entries['Missing files.txt'])).toContain('Probe Alex (1a2b3c4d)/Photo 1');
});

describe('the ZIP stream', () => {
  test('reads entries only as its bytes are consumed', async () => {
    let readCount = 0;
    async function* readEntries() {
      while (readCount < 50) {
        yield {path: `${readCount++}`, chunks: Buffer.alloc(1024 * 1024)};
      }
    }

    let [consumedBytes, maxReadAheadCount] = [0, 0];
    for await (const chunk of writeZip(readEntries())) {
      await setImmediate();
      consumedBytes += chunk.length;
      maxReadAheadCount = Math.max(maxReadAheadCount, readCount - consumedBytes / (1024 * 1024));
    }

    expect(maxReadAheadCount).toBeLessThan(5);
  });

  test('fails when an entry fails', async () => {
    async function* readChunks() {
      yield CONTENT;
      throw new Error('Read failed');
    }

    const bytes = buffer(Readable.from(writeZip([{path: 'a', chunks: readChunks()}])));

    await expect(bytes).rejects.toThrow('Read failed');
  });
});

test('exports with different filters get different file names', async () => {
  const {admin, event} = await createTeam();
  const filters = [
    {filter: 'all'},
    {filter: 'favorites'},
    {filter: 'minScore', minScore: 50},
    {filter: 'minScore', minScore: 75},
  ];

  const responses = await Promise.all(
    filters.map(filter => requestExport(admin, event, filter).expect(202)),
  );

  expect(new Set(responses.map(({body}) => body.fileName)).size).toBe(filters.length);
});
