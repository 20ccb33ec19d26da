import {HttpError} from '../errors/HttpError.js';
import {verifyCredentials} from './credentials.js';
import {createSession} from './sessions.js';

export async function logIn(credentials) {
  const error = new HttpError(401, 'INVALID_CREDENTIALS', 'email or password is incorrect');
  const member = await verifyCredentials(credentials, error);
  return {...(await createSession(member.id)), isRemoved: !member.active};
}
