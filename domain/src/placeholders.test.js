import fc from 'fast-check';
import {
  findBrokenPlaceholders,
  findUnknownPlaceholders,
  mergePlaceholders,
} from './placeholders.js';

test.each([
  ['Hello {{firstName}},', {firstName: ''}, 'Hello,'],
  ['Hello {{ firstName }} {{lastName}},', {firstName: '', lastName: 'Probe'}, 'Hello Probe,'],
  ['For {{company}}', {company: 'A & B <GmbH> $&'}, 'For A & B <GmbH> $&'],
  ['To {{lastName}}', {lastName: 'Probe\r\nBcc: x'}, 'To Probe Bcc: x'],
  ['{{company}}', {company: '{{lastName}}', lastName: 'Probe'}, '{{lastName}}'],
])('merges %j with %j', (text, values, expected) => {
  expect(mergePlaceholders(text, values)).toBe(expected);
});

test.each([
  ['{{firstName}}, thanks', 'Thanks'],
  ['{{firstName}} {{company}}: your quote', 'Your quote'],
  ['Hello!\n{{firstName}},\nthanks', 'Hello!\n\nthanks'],
  ['Hello! {{firstName}}, thanks', 'Hello! Thanks'],
  ['Good to meet you, {{firstName}}', 'Good to meet you'],
  ['Thanks, {{firstName}} {{company}}!', 'Thanks!'],
  ['Thanks, {{firstName}}, for your visit', 'Thanks, for your visit'],
  ['Thanks, {{firstName}} {{lastName}}!', 'Thanks, de Wit!'],
  ['Dear Dr. {{firstName}},', 'Dear Dr.,'],
  ['{{lastName}} ({{company}}) asked', 'de Wit asked'],
  ['{{company}} | {{lastName}}', 'de Wit'],
  ['{{company}}', ''],
])('leaves no stray punctuation in %j', (text, expected) => {
  expect(mergePlaceholders(text, {lastName: 'de Wit'})).toBe(expected);
});

test.each([
  ['Dear {{firstName} {lastName},', ['{{firstName}', '{lastName}']],
  ['Dear {{firstName, welcome', ['{{firstName']],
  ['Dear firstName}},', ['firstName}}']],
  ['Dear {firstName}}', ['{firstName}}']],
  ['Dear {{{firstName}}}', ['{{{firstName}}}']],
  ['Dear {{firstName}}{{ lastName }}, sizes {S, M} :-}', []],
])('finds the broken placeholders of %j', (text, expected) => {
  expect(findBrokenPlaceholders(text)).toEqual(expected);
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

test.each([
  [{senderPosition: 'Sales', senderPhone: '030 1'}, 'Sam\nSales\nTel. 030 1\nAcme'],
  [{senderPhone: '030 1'}, 'Sam\nTel. 030 1\nAcme'],
  [{}, 'Sam\nAcme'],
])('keeps only the signature lines that %j fills', (values, expected) => {
  const text = 'Sam\n{{senderPosition}}\nTel. {{senderPhone}}\nAcme';
  expect(mergePlaceholders(text, values)).toBe(expected);
});
