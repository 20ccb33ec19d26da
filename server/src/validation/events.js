import {CURRENCIES, DEFAULT_CURRENCY, LIMITS, listEventErrors} from '@fairjot/domain';
import {createValidationError} from '../errors/HttpError.js';
import {
  assertDistinct,
  assertField,
  assertNoErrors,
  cleanLine,
  parsePositiveInteger,
} from './fields.js';

function parseTimeZone(field, timeZone) {
  try {
    // The resolved name is not stored, because it can be an older alias, such as Asia/Calcutta.
    new Intl.DateTimeFormat('en', {timeZone}).format();
    return timeZone;
  } catch {
    throw createValidationError(field, 'must be an IANA time zone such as Europe/Berlin');
  }
}

function parseCostFields({cost = null, currency = DEFAULT_CURRENCY}) {
  assertField(CURRENCIES.includes(currency), 'currency', `must be one of ${CURRENCIES.join(', ')}`);
  return {
    cost: cost === null ? null : parsePositiveInteger('cost', cost, LIMITS.eventCost),
    currency,
  };
}

export function parseEvent(body) {
  const {name, startDate, endDate, timeZone, archived, guideSourceEventId} = body;
  const event = {name: cleanLine(name), startDate, endDate, archived: archived ?? false};
  assertNoErrors(listEventErrors(event));
  return {
    ...event,
    ...parseCostFields(body),
    timeZone: parseTimeZone('timeZone', timeZone),
    guideSourceEventId,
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
