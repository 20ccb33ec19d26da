import {HttpError} from '../errors/HttpError.js';

export function requireAdmin(req, _res, next) {
  if (req.member.role !== 'admin') {
    throw new HttpError(403, 'FORBIDDEN', 'This operation requires the role "admin"');
  }
  next();
}
