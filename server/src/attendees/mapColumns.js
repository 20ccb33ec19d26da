import {foldUmlauts, normalizeLine} from '@fairjot/domain';
import {AMBIGUOUS_COLUMN_NAMES, COLUMN_NAMES} from './columnNames.js';
import {splitHonorifics} from './parseName.js';

const HONORIFIC_SAMPLE_SIZE = 200;

/** `Barcode #` is a barcode, whereas `Attendee #` is no attendee. */
function getHeaderKey(name) {
  return foldUmlauts(normalizeLine(name))
    .replace(/^(attendee|customer) ?#$/, '$1number')
    .replace(/[^a-z\d]/g, '');
}

const MEANINGS_BY_KEY = new Map(
  Object.entries({...COLUMN_NAMES, ...AMBIGUOUS_COLUMN_NAMES}).flatMap(([meaning, names]) =>
    names.split(',').map((name, rank) => [getHeaderKey(name), {meaning, rank}]),
  ),
);

/** Returns `{meaning, rank}`, also for a bilingual header such as `Firma / Company`. */
function lookUpHeader(name) {
  const lookUpName = text => MEANINGS_BY_KEY.get(getHeaderKey(text));
  const [first, ...others] = name.split(/[/(|]/, 3).map(lookUpName);
  const isBilingual = first && others.every(other => other?.meaning === first.meaning);
  return lookUpName(name) ?? (isBilingual ? first : undefined);
}

/** True for a header of the whole name such as `Name, Vorname`. */
export function isLastNameFirstHeader(header = '') {
  return /^(name|nachname|lastname|surname)(vorname|firstname)$/.test(getHeaderKey(header));
}

export function countKnownHeaders(cells) {
  const meanings = cells.map(cell => lookUpHeader(cell)?.meaning);
  return new Set(meanings.filter(Boolean)).size;
}

/** Outlook's `Title` is the salutation, Salesforce's the job, and a German `Titel` a degree. */
function getTitleField(mapping, values) {
  const samples = values.filter(Boolean).slice(0, HONORIFIC_SAMPLE_SIZE).map(splitHonorifics);
  const honorificCount = samples.filter(({remainder}) => remainder === '').length;
  if (!('title' in mapping) && honorificCount * 2 <= samples.length) {
    return 'title';
  }
  const hasSalutation = samples.some(({salutation}) => salutation);
  return hasSalutation && !('salutation' in mapping) ? 'salutation' : 'academicTitle';
}

/** Returns the indexes of the columns of each meaning. Empty columns follow the others. */
function groupColumns({headers, rows}) {
  const columns = headers
    .map((name, index) => ({...lookUpHeader(name), index}))
    .filter(({meaning}) => meaning)
    .map(column => ({...column, isEmpty: !rows.some(({cells}) => cells[column.index])}))
    .sort((first, second) => first.isEmpty - second.isEmpty || first.rank - second.rank);
  const indexesByMeaning = {};
  for (const {meaning, index} of columns) {
    (indexesByMeaning[meaning] ??= []).push(index);
  }
  return indexesByMeaning;
}

/** Returns the automatic mapping: the column index of each field that the headers name. */
export function mapColumns(table) {
  const {titleOrHonorific = [], date = [], id = [], ...indexesByField} = groupColumns(table);
  const mapping = Object.fromEntries(
    Object.entries(indexesByField).map(([field, indexes]) => [field, indexes[0]]),
  );
  const [badgeCode, secondBadgeCode] = indexesByField.badgeCode ?? id.slice(0, 1);
  Object.assign(mapping, {badgeCode, secondBadgeCode});
  // Beside `Vorname`, `Name` is the last name.
  if ('firstName' in mapping && !('lastName' in mapping)) {
    Object.assign(mapping, {lastName: mapping.fullName, fullName: undefined});
  }
  // A date without a time is more often that of the registration.
  if ('meetingTime' in mapping) {
    mapping.meetingDate ??= date[0];
  }
  for (const index of titleOrHonorific) {
    const values = table.rows.map(({cells}) => cells[index]);
    mapping[getTitleField(mapping, values)] ??= index;
  }
  return Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== undefined));
}
