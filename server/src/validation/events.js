import {LIMITS, listEventErrors} from '@fairjot/domain';
import {createValidationError} from '../errors/HttpError.js';
import {assertDistinct, assertNoErrors, cleanLine, parsePositiveInteger} from './fields.js';

function parseTimeZone(field, timeZone) {
  try {
    // The resolved name is not stored, because it can be an older alias, such as Asia/Calcutta.
    new Intl.DateTimeFormat('en', {timeZone}).format();
    return timeZone;
  } catch {
    throw createValidationError(field, 'must be an IANA time zone such as Europe/Berlin');
  }
}

export function parseEvent({name, startDate, endDate, timeZone, archived, guideSourceEventId}) {
  const event = {name: cleanLine(name), startDate, endDate, archived: archived ?? false};
  assertNoErrors(listEventErrors(event));
  return {...event, timeZone: parseTimeZone('timeZone', timeZone), guideSourceEventId};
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
