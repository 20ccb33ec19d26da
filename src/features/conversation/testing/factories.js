import {v4 as createUuid} from 'uuid';
import {CURRENT_MEMBER} from '../../../app/testing/factories';

// Without an offset, the time is shown the same in every time zone.
export const CREATED_AT = '2027-04-19T09:30:00';

export function buildAnswer({id: questionId, text: questionText, type: questionType}, value) {
  return {
    questionId,
    questionText,
    questionType,
    value,
    answeredBy: CURRENT_MEMBER.id,
    at: CREATED_AT,
  };
}

export function buildAttachment(kind, overrides) {
  return {
    id: createUuid(),
    kind,
    createdBy: CURRENT_MEMBER.id,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
