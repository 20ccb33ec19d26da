import {countDaysBetween, isDate, LIMITS} from '@fairjot/domain';
import {createValidationError} from '../errors/HttpError.js';
import {assertDistinct, assertField, parseLine, parsePositiveInteger} from './fields.js';

// PostgreSQL has no year 0, and a year such as 0027 is a typing error.
const MIN_DATE = '1970-01-01';

function parseDate(field, value) {
  assertField(isDate(value) && value >= MIN_DATE, field, `must be a date from ${MIN_DATE} on`);
  return value;
}

function parseTimeZone(field, timeZone) {
  try {
    return new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone;
  } catch {
    throw createValidationError(field, 'must be an IANA time zone such as Europe/Berlin');
  }
}

export function parseEvent(body) {
  const startDate = parseDate('startDate', body.startDate);
  const endDate = parseDate('endDate', body.endDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  assertField(dayCount >= 1, 'endDate', 'must not be before startDate');
  assertField(
    dayCount <= LIMITS.eventDays,
    'endDate',
    `must be within ${LIMITS.eventDays} days of startDate`,
  );
  return {
    name: parseLine('name', body.name),
    startDate,
    endDate,
    timeZone: parseTimeZone('timeZone', body.timeZone),
    archived: body.archived ?? false,
    guideSourceEventId: body.guideSourceEventId,
  };
}

export function parseTargets(targets) {
  assertDistinct(
    'targets',
    targets.map(({memberId, metric}) => `${memberId} ${metric}`),
  );
  return targets.map(({memberId, metric, goal}, index) => ({
    memberId,
    metric,
    goal:
      goal === null ? null : parsePositiveInteger(`targets.${index}.goal`, goal, LIMITS.targetGoal),
  }));
}
