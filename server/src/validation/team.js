import {isValidHexColor, LIMITS, listCriteriaErrors, normalizeHexColor} from '@fairjot/domain';
import {
  assertField,
  assertNoErrors,
  cleanLine,
  parseLine,
  parseParagraphs,
  parseUrl,
} from './fields.js';

function parseColor(field, value) {
  const color = normalizeHexColor(value);
  assertField(isValidHexColor(color), field, 'must be a hex color such as #4338CA');
  return color;
}

// openapi.yaml fully describes these fields.
const keepValue = (_field, value) => value;

const TEAM_FIELD_PARSERS = {
  name: parseLine,
  language: keepValue,
  memberFiguresAudience: keepValue,
  retentionDays: keepValue,
  logoId: keepValue,
  startImageId: keepValue,
  disabledStages: keepValue,
  primaryColor: parseColor,
  consentText: (field, value) =>
    parseParagraphs(field, value, {maxLength: LIMITS.consentTextLength}),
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
