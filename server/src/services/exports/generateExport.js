import {Op} from 'sequelize';
import {logger} from '../../config/logger.js';
import {ExportRefusal} from '../../exports/ExportRefusal.js';
import {WRITERS_BY_FORMAT} from '../../exports/writers.js';
import {Export} from '../../models/index.js';
import {loadCrmReport} from '../crm/loadCrmReport.js';
import {propagateWithdrawals} from '../leads/propagateWithdrawals.js';
import {readMedia} from '../media/mediaReader.js';
import {deleteExportFile, writeExportFile} from './exportFiles.js';
import {sendExportLink} from './exportLinks.js';
import {claimExport, enqueueQueuedExports} from './exportQueue.js';
import {deleteExportsOverQuota} from './exportRemoval.js';
import {loadContactReports, loadReport} from './loadReport.js';
import {loadSummaryReport} from './loadSummaryReport.js';

const LOADERS_BY_FORMAT = {
  contactArchive: loadContactReports,
  crm: loadCrmReport,
  summary: loadSummaryReport,
};
const HEARTBEAT_INTERVAL_MS = 500;
export const HEARTBEAT_TIMEOUT_MS = 60_000;

/** Resolves to false when the export was deleted, or failed as stalled, in the meantime. */
async function updateRunningExport(id, changes) {
  const [updatedCount] = await Export.update(
    {...changes, heartbeatAt: new Date()},
    {where: {id, status: 'running'}},
  );
  return updatedCount === 1;
}

/** Stores the latest progress periodically. `signal` aborts once the export is no longer running. */
function startHeartbeat(exportId) {
  const controller = new AbortController();
  let progress = 0;
  const timer = setInterval(async () => {
    try {
      if (!(await updateRunningExport(exportId, {progress}))) {
        controller.abort();
      }
    } catch (error) {
      logger.warn({err: error, exportId}, 'Storing the export progress failed');
    }
  }, HEARTBEAT_INTERVAL_MS);
  return {
    signal: controller.signal,
    setProgress(fraction) {
      progress = fraction;
    },
    stop: () => clearInterval(timer),
  };
}

async function writeExport(exportRow, onProgress, signal) {
  await deleteExportsOverQuota(exportRow.teamId);
  await propagateWithdrawals(exportRow.teamId);
  const loadInput = LOADERS_BY_FORMAT[exportRow.format] ?? loadReport;
  const chunks = WRITERS_BY_FORMAT[exportRow.format](await loadInput(exportRow), {
    onProgress,
    readMedia: mediaId => readMedia(exportRow.teamId, mediaId),
  });
  return writeExportFile(exportRow, chunks, signal);
}

function getErrorCode(error, signal) {
  if (error instanceof ExportRefusal) {
    return error.code;
  }
  return signal.aborted ? 'EXPORT_INTERRUPTED' : 'EXPORT_FAILED';
}

async function generateExport(exportRow, abortSignal) {
  const exportId = exportRow.id;
  const heartbeat = startHeartbeat(exportId);
  const signal = AbortSignal.any([heartbeat.signal, abortSignal]);
  try {
    const sizeBytes = await writeExport(exportRow, heartbeat.setProgress, signal);
    if (exportRow.delivery === 'email') {
      await sendExportLink(exportRow);
    }
    if (!(await updateRunningExport(exportId, {status: 'done', progress: 1, sizeBytes}))) {
      await deleteExportFile(exportRow);
    }
  } catch (error) {
    const errorCode = getErrorCode(error, signal);
    const isUpdated = await updateRunningExport(exportId, {status: 'failed', errorCode});
    if (isUpdated && errorCode === 'EXPORT_FAILED') {
      logger.error({err: error, exportId}, 'Export failed');
    }
    await deleteExportFile(exportRow);
  } finally {
    heartbeat.stop();
  }
}

/** Runs an export at most once. `abortSignal` aborts when the worker shuts down. */
export async function generateNextExport(abortSignal) {
  const exportRow = await claimExport();
  if (exportRow) {
    await generateExport(exportRow, abortSignal);
    // The jobs of the exports that waited for this one have found nothing to claim.
    await enqueueQueuedExports({teamId: exportRow.teamId, format: exportRow.format});
  }
}

/**
 * graphile-worker keeps a killed worker's jobs locked for 4 hours. An export that had started
 * fails instead of running again, because it may be what killed the worker.
 */
export async function recoverStalledExports() {
  const heartbeatAt = {[Op.lt]: new Date(Date.now() - HEARTBEAT_TIMEOUT_MS)};
  const [, interruptedRows] = await Export.update(
    {status: 'failed', errorCode: 'EXPORT_INTERRUPTED'},
    {where: {status: 'running', heartbeatAt}, returning: true},
  );
  await Promise.all(interruptedRows.map(deleteExportFile));
  await enqueueQueuedExports({heartbeatAt});
}
