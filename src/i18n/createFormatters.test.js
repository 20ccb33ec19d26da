import {i18n} from '.';
import {createFormatters} from './createFormatters';

const getFormatters = language => createFormatters(language, i18n.getFixedT(language));

test.each([
  ['en', '2027-04-19', '2027-04-19', '19 Apr 2027'],
  ['en', '2027-04-19', '2027-04-21', '19–21 Apr 2027'],
  ['en', '2027-04-30', '2027-05-02', '30 Apr – 2 May 2027'],
  ['en', '2027-12-31', '2028-01-01', '31 Dec 2027 – 1 Jan 2028'],
  ['de', '2027-04-19', '2027-04-21', '19.–21. Apr. 2027'],
])('formats the %s range %s to %s', (language, start, end, expectedText) => {
  expect(getFormatters(language).formatDateRange(start, end)).toBe(expectedText);
});

test.each([
  ['2027-04-20T12:05:00', 'just now'],
  ['2027-04-20T11:56:00', '4 min ago'],
  ['2027-04-20T09:00:00', '3 h ago'],
  ['2027-04-19T09:00:00', 'yesterday'],
  ['2027-04-17T09:00:00', '3 days ago'],
  ['2027-04-01T09:00:00', '1 Apr 2027'],
])('formats %s relative to noon on 20 April', (timestamp, expectedText) => {
  const now = new Date('2027-04-20T12:00:00');
  expect(getFormatters('en').formatRelativeTime(timestamp, now)).toBe(expectedText);
});

test.each([
  [42.9, '0:42'],
  [300, '5:00'],
])('formats a duration of %d seconds', (seconds, expectedText) => {
  expect(getFormatters('en').formatDuration(seconds)).toBe(expectedText);
});

test.each([
  ['en', 200, '1 KB'],
  ['en', 2_516_582, '2.4 MB'],
  ['de', 2_516_582, '2,4 MB'],
])('formats in %s a size of %i bytes', (language, byteCount, expectedText) => {
  expect(getFormatters(language).formatFileSize(byteCount)).toBe(expectedText);
});
