import {HttpError} from '../errors/HttpError.js';

/** A visitor list that cannot be read. The app translates `code`. */
export class AttendeeFileError extends HttpError {
  constructor(code, message) {
    super(422, code, message);
    this.name = 'AttendeeFileError';
  }
}
