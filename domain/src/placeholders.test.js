import fc from 'fast-check';
import {findUnknownPlaceholders, mergePlaceholders} from './placeholders.js';

test.each([
  ['Hello {{firstName}},', {firstName: ''}, 'Hello,'],
  ['Hello {{ firstName }} {{lastName}},', {firstName: '', lastName: 'Probe'}, 'Hello Probe,'],
  ['For {{company}}', {company: 'A & B <GmbH> $&'}, 'For A & B <GmbH> $&'],
  ['To {{lastName}}', {lastName: 'Probe\r\nBcc: x'}, 'To Probe Bcc: x'],
  ['{{company}}', {company: '{{lastName}}', lastName: 'Probe'}, '{{lastName}}'],
])('merges %j with %j', (text, values, expected) => {
  expect(mergePlaceholders(text, values)).toBe(expected);
});

test('names each unknown placeholder once', () => {
  const text = '{{firstName}} {{firstname}} {{city}} {{city}}';
  expect(findUnknownPlaceholders(text)).toEqual(['firstname', 'city']);
});

test('leaves text without a known placeholder unchanged', () => {
  const text = fc.string({unit: fc.constantFrom('{', '}', '{{', '}}', ' ', 'constructor', '\n')});
  fc.assert(
    fc.property(text, input => {
      expect(mergePlaceholders(input, {firstName: 'Alex'})).toBe(input);
    }),
    {seed: 1, numRuns: 1000},
  );
});
