import {deleteExport, fetchExport} from './api';

export const POLL_INTERVAL_MS = 500;
// Hall Wi-Fi drops single requests, and that does not affect the export on the server.
export const MAX_UNREACHABLE_POLL_COUNT = 20;

class ExportError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ExportError';
    this.code = code;
  }
}

function throwIfAborted(signal) {
  if (signal.aborted) {
    throw new ExportError('EXPORT_CANCELLED', 'The export was cancelled');
  }
}

function discardExport(api, {id}) {
  // When this request fails, the export expires on the server within an hour.
  deleteExport(api, id).catch(() => {});
}

/** Polls until the server has written the file, and returns the export with its download URL. */
async function waitForFile(api, createdExport, {signal, onProgress}) {
  let serverExport = createdExport;
  let unreachableCount = 0;
  while (serverExport.status !== 'done') {
    if (serverExport.status === 'failed') {
      throw new ExportError(serverExport.errorCode, `Export ${serverExport.id} failed`);
    }
    onProgress({step: serverExport.status, fraction: serverExport.progress});
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    throwIfAborted(signal);
    try {
      serverExport = await fetchExport(api, serverExport.id);
      unreachableCount = 0;
    } catch (error) {
      if (error.code === 'NOT_FOUND') {
        throw new ExportError('EXPORT_REMOVED', error.message, {cause: error});
      }
      unreachableCount++;
      if (!error.isUnreachable || unreachableCount >= MAX_UNREACHABLE_POLL_COUNT) {
        throw error;
      }
    }
  }
  return serverExport;
}

async function downloadFile(files, url, path, onProgress) {
  const reportFraction = fraction => onProgress({step: 'downloading', fraction});
  reportFraction(0);
  try {
    await files.downloadFile(url, path, {onProgress: reportFraction});
  } catch (error) {
    throw new ExportError('EXPORT_DOWNLOAD_FAILED', error.message, {cause: error});
  }
  return files.getFileUri(path);
}

/**
 * Waits for `createdExport`, downloads it and opens the share sheet. Whatever the outcome, it then
 * deletes the download and the server's copy, since both hold contact data. Resolves to the
 * finished export with `isDeliveryUnknown`, or to null if the user has dismissed the share sheet.
 *
 * @param {{signal: AbortSignal, onProgress: (progress: {step: string, fraction: number}) => void}} options
 */
export async function shareExport({session, platform}, createdExport, options) {
  const {files, share} = platform;
  const directory = `${session.temporaryDirectory}/exports/${createdExport.id}`;
  try {
    const finishedExport = await waitForFile(session.api, createdExport, options);
    const {url, fileName, mimeType} = finishedExport;
    const uri = await downloadFile(files, url, `${directory}/${fileName}`, options.onProgress);
    throwIfAborted(options.signal);
    const isShared = await share.shareFile({uri, fileName, mimeType});
    return isShared === false ? null : {...finishedExport, isDeliveryUnknown: isShared === null};
  } finally {
    discardExport(session.api, createdExport);
    await files.deleteDirectory(directory);
  }
}

/** Like `shareExport`, for an export that the server mails. Only a failure deletes it. */
export async function waitForMailedExport({session}, createdExport, options) {
  try {
    return await waitForFile(session.api, createdExport, options);
  } catch (error) {
    discardExport(session.api, createdExport);
    throw error;
  }
}
