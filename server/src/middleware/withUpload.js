import {promisify} from 'node:util';
import multer from 'multer';
import {createValidationError, HttpError} from '../errors/HttpError.js';
import {MAX_UPLOAD_BYTES} from '../services/media/mediaKinds.js';
import {createFileTooLargeError} from '../services/media/processUpload.js';

const MEGABYTE = 1024 * 1024;
const MAX_FIELD_BYTES = 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MAX_BUFFERED_BYTES_PER_PROCESS = 256 * MEGABYTE;
// Anyone with the invite code can add members, so their limits alone do not bound a team.
const MAX_BUFFERED_BYTES_PER_TEAM = 128 * MEGABYTE;
const MAX_BUFFERED_BYTES_PER_MEMBER = 64 * MEGABYTE;
// Frees the reservation of a device that has left the network in the middle of an upload.
const IDLE_TIMEOUT_MS = 60_000;

// Uploads stay in memory, so that no unencrypted file reaches the disk.
function createMultipartParser(maxFileBytes) {
  // Multer refuses a file that reaches `fileSize`.
  const limits = {fileSize: maxFileBytes + 1, files: 1, fields: 8, fieldSize: MAX_FIELD_BYTES};
  return promisify(multer({storage: multer.memoryStorage(), limits}).single('file'));
}

const reservations = new Set();

function sumBytes(reservationList) {
  return reservationList.reduce((total, reservation) => total + reservation.byteCount, 0);
}

/** Counts the body against the memory budget until the returned function is called. */
function reserveMemory(req, maxFileBytes) {
  const maxBodyBytes = maxFileBytes + MULTIPART_OVERHEAD_BYTES;
  const byteCount = Number(req.get('Content-Length') ?? maxBodyBytes);
  if (byteCount > maxBodyBytes) {
    throw createFileTooLargeError(maxFileBytes);
  }
  const {id: memberId, teamId} = req.member;
  const reservation = {memberId, teamId, byteCount};
  const allReservations = [...reservations, reservation];
  const teamReservations = allReservations.filter(other => other.teamId === teamId);
  const memberReservations = allReservations.filter(other => other.memberId === memberId);
  if (
    sumBytes(allReservations) > MAX_BUFFERED_BYTES_PER_PROCESS ||
    sumBytes(teamReservations) > MAX_BUFFERED_BYTES_PER_TEAM ||
    sumBytes(memberReservations) > MAX_BUFFERED_BYTES_PER_MEMBER
  ) {
    const message = `The uploads in progress leave no memory for ${byteCount} bytes`;
    throw new HttpError(429, 'RATE_LIMITED', message, {retryAfterSeconds: 5});
  }
  reservations.add(reservation);
  return () => reservations.delete(reservation);
}

async function parseUpload(req, res, maxFileBytes) {
  req.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await createMultipartParser(maxFileBytes)(req, res);
  } catch (error) {
    throw error.code === 'LIMIT_FILE_SIZE'
      ? createFileTooLargeError(maxFileBytes)
      : createValidationError('file', `is not in a valid multipart body: ${error.message}`);
  }
  if (!req.file) {
    throw createValidationError('file', 'is required');
  }
  // The device sends nothing while its image waits to be decoded.
  req.setTimeout(0);
}

/**
 * Calls `handleUpload` with the text fields in `req.body` and the part named `file` in `req.file`.
 * The body counts against the memory budget until then, even if the device has disconnected.
 */
export function withUpload(handleUpload, maxFileBytes = MAX_UPLOAD_BYTES) {
  return async function receiveUpload(req, res) {
    // A connection that closed during authentication would never release its reservation.
    if (res.closed) {
      return;
    }
    const releaseMemory = reserveMemory(req, maxFileBytes);
    try {
      await parseUpload(req, res, maxFileBytes);
      await handleUpload(req, res);
    } finally {
      releaseMemory();
    }
  };
}
