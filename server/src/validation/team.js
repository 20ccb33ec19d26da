import {isValidHexColor, LIMITS, listCriteriaErrors, normalizeHexColor} from '@fairjot/domain';
import {parseCrmSettings} from './exports.js';
import {
  assertField,
  assertNoErrors,
  cleanLine,
  cleanParagraphs,
  parseLine,
  parseParagraphs,
  parseUrl,
} from './fields.js';

function parseColor(field, value) {
  const color = normalizeHexColor(value);
  assertField(isValidHexColor(color), field, 'must be a hex color such as #4338CA');
  return color;
}

// `updateTeam` validates the consent texts and purposes together, since a request can omit either.
function cleanTexts({de, en}, cleanText) {
  return {de: cleanText(de), en: cleanText(en)};
}

function cleanPurpose({id, channel, name, texts}) {
  return {id, channel, name: cleanLine(name), texts: cleanTexts(texts, cleanLine)};
}

// openapi.yaml fully describes these fields.
const keepValue = (_field, value) => value;

const TEAM_FIELD_PARSERS = {
  name: parseLine,
  language: keepValue,
  memberFiguresAudience: keepValue,
  retentionDays: keepValue,
  crmSettings: parseCrmSettings,
  logoId: keepValue,
  startImageId: keepValue,
  hasChecklist: keepValue,
  disabledStages: keepValue,
  primaryColor: parseColor,
  consentTexts: (_field, texts) => cleanTexts(texts, cleanParagraphs),
  consentPurposes: (_field, purposes) => purposes.map(cleanPurpose),
  isDoubleOptIn: keepValue,
  mailFooter: (field, value) =>
    parseParagraphs(field, value, {maxLength: LIMITS.mailFooterLength, isOptional: true}),
  privacyUrl: (field, value) => parseUrl(field, value ?? '', {isOptional: true}),
};

export function parseTeamChanges(body) {
  return Object.fromEntries(
    Object.entries(TEAM_FIELD_PARSERS)
      .filter(([field]) => body[field] !== undefined)
      .map(([field, parseValue]) => [field, parseValue(field, body[field])]),
  );
}

export function parseCriteria(criteria) {
  const rows = criteria.map(({id, name, weight}, order) => ({
    id,
    order,
    name: cleanLine(name),
    weight,
  }));
  assertNoErrors(listCriteriaErrors(rows));
  return rows;
}
