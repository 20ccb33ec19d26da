import {selectOutboxItems} from '../../sync';

/** @typedef {import('../../api/schema').components['schemas']['AttendeeImportReport']} Report */

// Covers a large file on a slow connection, and its wait behind other teams' imports.
const UPLOAD_TIMEOUT_MS = 300_000;

async function postFile({session, platform}, url, {file, options}, onProgress) {
  // The server matches only the badges that it has received.
  if (selectOutboxItems(session.store.getState()).length > 0) {
    await session.syncNow();
  }
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  const part = {name: 'list', mimeType: 'application/octet-stream'};
  form.append('file', await platform.files.createFormPart(file.uri, part));
  const response = await session.api.post(url, form, {
    // Without this header, axios labels a React Native FormData body as URL-encoded.
    headers: {'Content-Type': 'multipart/form-data'},
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({progress}) => onProgress(progress ?? 0),
  });
  return response.data;
}

/** @returns {Promise<Report>} */
export function previewImport(context, {eventId, ...upload}, onProgress) {
  return postFile(context, `/events/${eventId}/attendee-preview`, upload, onProgress);
}

/** @returns {Promise<Report>} */
export async function importAttendees(context, {eventId, ...upload}, onProgress) {
  const report = await postFile(context, `/events/${eventId}/attendees`, upload, onProgress);
  await context.session.syncNow();
  return report;
}

export function deleteAttendeeList(session, eventId) {
  return session.saveTeamChange(session.api.delete(`/events/${eventId}/attendees`));
}

/** Also deletes this device's export copies, which may hold the person. */
export async function eraseAttendee({session, platform}, {eventId, attendee}) {
  await session.saveTeamChange(session.api.delete(`/events/${eventId}/attendees/${attendee.id}`));
  await platform.share.deleteSharedFiles();
}
