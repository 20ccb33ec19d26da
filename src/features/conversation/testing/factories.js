import {v4 as createUuid} from 'uuid';
import {CURRENT_EVENT, CURRENT_MEMBER} from '../../../app/testing/factories';
import {createAnswerPayload} from '../answers';

// Without an offset, the time is shown the same in every time zone.
export const CREATED_AT = '2027-04-19T09:30:00';

/** Each item overrides a default question. The list's order is the guide's. */
export function buildQuestions(...overrideList) {
  return overrideList.map((overrides, order) => ({
    id: createUuid(),
    eventId: CURRENT_EVENT.id,
    order,
    text: `Question text ${order + 1}`,
    type: 'yesno',
    options: [],
    required: false,
    condition: null,
    ...overrides,
  }));
}

export function buildAnswer(question, value) {
  return {...createAnswerPayload(question, value), answeredBy: CURRENT_MEMBER.id, at: CREATED_AT};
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
