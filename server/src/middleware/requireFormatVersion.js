import {FORMAT_VERSION, getFormatMismatchCode} from '@fairjot/domain';
import {HttpError} from '../errors/HttpError.js';

// An app of format version 1 counts every error against its outbox items, except one with status
// 401. It keeps its session, because the code is not one that ends a session.
const STATUSES_BY_CODE = {APP_OUTDATED: 401, SERVER_OUTDATED: 400};

/** Refuses an app of another format version before its body is read. Version 1 names none. */
export function requireFormatVersion(req, _res, next) {
  const formatVersion = Number(req.query.formatVersion ?? 1);
  const code = getFormatMismatchCode(formatVersion);
  if (code) {
    const message = `formatVersion is ${formatVersion}; expected ${FORMAT_VERSION}`;
    throw new HttpError(STATUSES_BY_CODE[code], code, message);
  }
  next();
}
