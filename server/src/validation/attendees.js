import {ATTENDEE_COLUMN_FIELDS, ATTENDEE_LIMITS, isUuid} from '@fairjot/domain';
import Joi from 'joi';
import {createValidationError} from '../errors/HttpError.js';
import {assertField} from './fields.js';

const OPTIONS_SCHEMA = Joi.object({
  keepsAllRows: Joi.boolean().default(false),
  sheetName: Joi.string().max(100),
  mapping: Joi.object().pattern(
    Joi.valid(...ATTENDEE_COLUMN_FIELDS),
    Joi.number().integer().min(0).less(ATTENDEE_LIMITS.columnCount),
  ),
});

function parseJson(field, text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createValidationError(field, 'must be JSON');
  }
}

/** The contract validator does not see multipart requests. */
export function parseImportRequest({member, params, body}) {
  assertField(isUuid(params.id), 'id', 'must be a UUID');
  const {error, value} = OPTIONS_SCHEMA.validate(parseJson('options', body.options ?? '{}'));
  assertField(!error, 'options', `is invalid: ${error?.message}`);
  return {...value, teamId: member.teamId, eventId: params.id};
}
