import {randomUUID} from 'node:crypto';
import {expect, test, vi} from 'vitest';
import {getDocumentFont} from '../../src/exports/pdf/documentFonts.js';
import {splitIntoFontRuns} from '../../src/exports/pdf/fonts.js';
import {writeLeadRecord} from '../../src/exports/pdf/writeLeadRecord.js';
import {writePdfReport} from '../../src/exports/pdf/writePdfReport.js';
import {writeExportFile} from '../../src/services/exports/exportFiles.js';
import {createTeam} from '../support/factories.js';
import {buildLead, buildNote, runWriter} from './reportFactories.js';

function openFont() {
  return getDocumentFont({}, splitIntoFontRuns('Latin')[0].family.regularPath);
}

test('shapes a repeated word once', () => {
  const font = openFont();

  expect(font.layout('quote').glyphs).toBe(font.layout('quote').glyphs);
});

test('evicts a shaped word after many other words', () => {
  const font = openFont();
  const {glyphs} = font.layout('quote');

  for (let index = 0; index < 250; index++) {
    font.layout(String(index).padEnd(100, 'x'));
  }

  expect(font.layout('quote').glyphs).not.toBe(glyphs);
});

test.each([
  ['report', writePdfReport],
  ['single-lead record', writeLeadRecord],
])('the %s yields after each note', async (_name, writeFile) => {
  const notes = Array.from({length: 50}, () => buildNote({text: 'Asks for a quote'}));
  const onChunk = vi.fn();
  async function* observeChunks(report, options) {
    for await (const chunk of writeFile(report, options)) {
      onChunk();
      yield chunk;
    }
  }

  await runWriter(observeChunks, [buildLead({notes})]);

  expect(onChunk.mock.calls.length).toBeGreaterThan(notes.length);
});

test('runs the event loop between two chunks of a synchronous writer', async () => {
  const {team} = await createTeam();
  const steps = [];
  function* writeFile() {
    setImmediate(() => steps.push('event loop'));
    yield 'first';
    steps.push('second chunk');
  }

  await writeExportFile(
    {teamId: team.id, id: randomUUID()},
    writeFile(),
    new AbortController().signal,
  );

  expect(steps).toEqual(['event loop', 'second chunk']);
});
