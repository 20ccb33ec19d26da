import fc from 'fast-check';
import {
  CONTACT_FIELDS,
  getContactFieldError,
  hasIdentity,
  normalizeContactField,
} from './contact.js';
import {getDialNumber} from './phones.js';

test.each([
  ['phone', '+49 (0)30 / 000 00-12', '+49 30 000 00-12'],
  ['phone', '0049 (0) 30 00000', '0049 30 00000'],
  ['phone', '(+49) (0)30 00000', '+49 30 00000'],
  ['phone', '(0)30 00000', '030 00000'],
  ['phone', '(030) 000.00.12', '030 000 00 12'],
  ['phone', '\u202a+49\u00a030\u00a0000\u201112\u202c', '+49 30 000-12'],
  ['phone', '202-555-0142 x11', '202-555-0142 x11'],
  ['phone', '(202) 555-0142, ext. 11', '202 555-0142 x11'],
  ['phone', 'tel:+1-202-555-0142;ext=102', '+1-202-555-0142 x102'],
  ['phone', '01 555 0142 (DW 11)', '01 555 0142 x11'],
  ['phone', '2025550142,11', '2025550142 x11'],
  ['email', 'alex.o’probe@probe.example', "alex.o'probe@probe.example"],
  ['mobile', 'tel:+1 (555) 000-0100', '+1 555 000-0100'],
  ['email', ' Alex.Probe@Müller-Bau.example ', 'Alex.Probe@Müller-Bau.example'],
  ['email', 'Alex Probe <alex@probe.example>', 'alex@probe.example'],
  ['email', 'mailto:alex@probe.example', 'alex@probe.example'],
  ['website', 'WWW.Probe.example', 'https://WWW.Probe.example'],
  ['website', 'HTTP://probe.example/a?b=1', 'http://probe.example/a?b=1'],
  ['website', 'probe.example:8443/shop', 'https://probe.example:8443/shop'],
  ['lastName', ' Mu\u0308ller\n', 'Müller'],
])('accepts %s %j as %j', (field, input, expected) => {
  expect([normalizeContactField(field, input), getContactFieldError(field, input)]).toEqual([
    expected,
    null,
  ]);
});

test.each([
  ['phone', '030 CALL ME', 'INVALID_PHONE'],
  ['phone', '+49 +30 000', 'INVALID_PHONE'],
  ['phone', 'x11', 'INVALID_PHONE'],
  ['mobile', '202-555-0142 ext. 11', 'INVALID_PHONE_EXTENSION'],
  ['mobile', '+49 171 0000000 (DW 11)', 'INVALID_PHONE_EXTENSION'],
  ['phone', '12', 'INVALID_PHONE_LENGTH'],
  ['phone', '---123', 'INVALID_PHONE_LENGTH'],
  ['mobile', '1'.repeat(40), 'INVALID_PHONE_LENGTH'],
  ['email', 'alex@probe', 'INVALID_EMAIL'],
  ['email', 'alex probe@probe.example', 'INVALID_EMAIL'],
  ['email', 'alex..probe@probe.example', 'INVALID_EMAIL'],
  ['email', 'a@probe.example, b@probe.example', 'INVALID_EMAIL'],
  ['website', 'javascript:alert(1)', 'INVALID_URL'],
  ['website', 'ftp://probe.example', 'INVALID_URL'],
  ['website', 'alex@probe.example', 'INVALID_URL'],
  ['company', 'x'.repeat(255), 'TOO_LONG'],
])('refuses %s %j with %s', (field, input, code) => {
  expect(getContactFieldError(field, input)).toBe(code);
});

test('dials a number without the trunk prefix in brackets', () => {
  const phone = normalizeContactField('phone', '+49 (0)30 / 000 00-12');
  expect(getDialNumber(phone)).toBe('+49300000012');
});

test('dials the extension after a pause', () => {
  expect(getDialNumber('202-555-0142 x11')).toBe('2025550142,11');
});

test.each([
  [{lastName: 'Probe', company: ''}, true],
  [{lastName: '', company: 'Probe AG'}, true],
  [{lastName: ' ', company: '\u200b'}, false],
])('tells whether %j identifies a lead', (contact, expected) => {
  expect(hasIdentity(contact)).toBe(expected);
});

test('keeps a valid value unchanged when it is normalized again', () => {
  const fragments = ['+49', '(0)', '030', ' ', '/', '.', '-', '@', 'probe', '.example', '<', '>'];
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.string({
      unit: fc.constantFrom(...fragments, 'mailto:', 'tel:', 'x', ',', 'https://', '\u200e'),
    }),
  );
  fc.assert(
    fc.property(fc.constantFrom(...CONTACT_FIELDS), text, (field, input) => {
      fc.pre(getContactFieldError(field, input) === null);
      const value = normalizeContactField(field, input);
      expect(normalizeContactField(field, value)).toBe(value);
    }),
    {seed: 1, numRuns: 2000},
  );
});
