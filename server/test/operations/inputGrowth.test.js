import * as domain from '@fairjot/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {splitIntoLinks} from '../../src/mail/splitIntoLinks.js';
import {interpretScan} from '../../src/recognition/interpretScan.js';
import {verifyPassword} from '../../src/services/passwords.js';
import {parseLine, parseParagraphs} from '../../src/validation/fields.js';
import {extractFromText} from '../recognition/support/textCards.js';
import {createTeam} from '../support/factories.js';
import {createLeadOperation, pushOperations} from '../support/leads.js';
import {listSuperLinearWork} from '../support/superLinearWork.js';

const OPTIONS = {seed: 20270215, numRuns: 60};
// The marks have different combining classes, so normalization has to reorder them.
const COMBINING_MARKS = '\u0301\u0316';
const FRAGMENTS = [
  COMBINING_MARKS,
  '\u0301\u200b\u0316',
  '\u{1d165}\u{1d16d}',
  'Probe',
  'Tel. ',
  'www.',
  '01067 ',
  'Str. ',
  '(0)',
  '{{',
  ...'a1ü .,;-+@/:<()\n',
];
// The text is `prefix + unit × n + suffix`, the shape of every input that makes matching slow.
const fragmentsArbitrary = fc.string({unit: fc.constantFrom(...FRAGMENTS), maxLength: 2});
const textShapeArbitrary = fc.record({
  prefix: fragmentsArbitrary,
  unit: fragmentsArbitrary.filter(Boolean),
  suffix: fragmentsArbitrary,
});
const MARK_RUN_SHAPE = {prefix: 'a', unit: COMBINING_MARKS, suffix: ''};

const UNLIMITED = {maxLength: Infinity, isOptional: true};
const scanCode = codeText => interpretScan({lineReadings: [], codeTexts: [codeText]});

const TEXT_CONSUMERS = {
  ...Object.fromEntries(
    domain.CONTACT_FIELDS.map(field => [
      `the field ${field}`,
      text => domain.getContactFieldError(field, text),
    ]),
  ),
  'a name': text => parseLine('name', text, UNLIMITED),
  'a note': text => parseParagraphs('text', text, UNLIMITED),
  'an email address': text => domain.isValidEmail(domain.getEmailKey(text)),
  'a link': text => domain.isValidUrl(domain.normalizeUrl(text)),
  'an invite code': domain.normalizeInviteCode,
  'a template': text => domain.mergePlaceholders(text, {firstName: text}),
  'its placeholders': domain.findUnknownPlaceholders,
  'its broken placeholders': domain.findBrokenPlaceholders,
  'its links': splitIntoLinks,
  'a search': domain.createSearchMatcher,
  'a file name': domain.foldUmlauts,
  'a printed line': text => extractFromText('Alex Probe', text),
  'a vCard code': text => scanCode(`BEGIN:VCARD\nFN:${text}\nTEL:${text}\nADR:${text}\nEND:VCARD`),
  'a MeCard code': text => scanCode(`MECARD:N:${text};ADR:${text};URL:${text};;`),
};

/** Lists the calls whose worst case grows faster than the text, when that grows fourfold. */
function listGrowingWork(consumeText, {prefix, unit, suffix}) {
  const [shortWork, longWork] = [100, 400].map(repeatCount =>
    listSuperLinearWork(() => consumeText(prefix + unit.repeat(repeatCount) + suffix)),
  );
  const shortStepCount = Math.max(0, ...shortWork.map(work => work.stepCount));
  return longWork.filter(({stepCount}) => stepCount === Infinity || stepCount > 4 * shortStepCount);
}

test.each([
  ['normalization', text => text.normalize('NFC')],
  ['backtracking', text => /\s+$/.test(text)],
])('the measure detects quadratic %s', (_name, consumeText) => {
  expect(listGrowingWork(consumeText, MARK_RUN_SHAPE)).toHaveLength(1);
});

test.each(Object.entries(TEXT_CONSUMERS))('the work on %s grows linearly', (_name, consumeText) => {
  fc.assert(
    fc.property(textShapeArbitrary, shape => {
      expect(listGrowingWork(consumeText, shape)).toEqual([]);
    }),
    {...OPTIONS, examples: [[MARK_RUN_SHAPE]]},
  );
});

test('the work on a password grows linearly', () => {
  expect(listGrowingWork(verifyPassword, MARK_RUN_SHAPE)).toEqual([]);
});

test('refuses a field of 120,000 combining marks as too long', async () => {
  const {admin, event} = await createTeam();
  const lastName = `a${COMBINING_MARKS.repeat(60_000)}`;

  const {results} = await pushOperations(admin, [createLeadOperation(event, {lastName})]);

  expect(results).toMatchObject([{code: 'TOO_LONG', field: 'lastName'}]);
});
