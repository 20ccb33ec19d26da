import {HttpError} from '../errors/HttpError.js';

/** A visitor list that cannot be read. The app translates `code`. */
export class AttendeeFileError extends HttpError {
  constructor(code, message, {rowNumber} = {}) {
    super(422, code, message, {field: rowNumber && `rows.${rowNumber}`});
    this.name = 'AttendeeFileError';
  }
}
