import {createNotFoundError} from '../errors/HttpError.js';
import {EXPORT_FORMATS} from '../exports/formats.js';
import {markCrmExportDownloaded, requestCrmExport} from '../services/crm/crmExports.js';
import {hasExportFile} from '../services/exports/exportFiles.js';
import {deleteExport} from '../services/exports/exportRemoval.js';
import {
  getExport,
  requestContactArchive,
  requestEventExport,
  requestLeadRecord,
} from '../services/exports/exportRequests.js';
import {createExportUrl, verifyExportToken} from '../services/exports/exportUrls.js';
import {assertContactExportRequest, assertExportRequest} from '../validation/exports.js';
import {sendExportFile} from './sendExportFile.js';

function serializeExport(exportRow) {
  const {id, status, errorCode, progress, leadCount, fileName, format, expiresAt} = exportRow;
  return {
    id,
    status,
    errorCode,
    progress,
    leadCount,
    fileName,
    mimeType: EXPORT_FORMATS[format].mimeType,
    url: status === 'done' && exportRow.delivery === 'download' ? createExportUrl(exportRow) : null,
    expiresAt: expiresAt.toISOString(),
  };
}

export async function createEventExport({member, body}, res) {
  assertExportRequest(body);
  const requestExport = body.format === 'crm' ? requestCrmExport : requestEventExport;
  res.status(202).json(serializeExport(await requestExport(member, body)));
}

export async function createLeadExport(req, res) {
  const exportRow = await requestLeadRecord(req.member, req.params.id, req.body.language);
  res.status(202).json(serializeExport(exportRow));
}

export async function createContactExport(req, res) {
  assertContactExportRequest(req.body);
  res.status(202).json(serializeExport(await requestContactArchive(req.member, req.body)));
}

export async function sendExport(req, res) {
  res.json(serializeExport(await getExport(req.member.teamId, req.params.id)));
}

export async function removeExport(req, res) {
  await deleteExport(await getExport(req.member.teamId, req.params.id));
  res.status(204).end();
}

export async function downloadExport(req, res) {
  const {teamId, exportId} = verifyExportToken(req.params.token);
  const exportRow = await getExport(teamId, exportId);
  if (!hasExportFile(exportRow)) {
    throw createNotFoundError('The file of export', exportId);
  }
  await markCrmExportDownloaded(exportId);
  // `no-transform` turns compression off, which would drop the length that download progress needs.
  res.set({'Content-Length': exportRow.sizeBytes, 'Cache-Control': 'no-store, no-transform'});
  await sendExportFile(res, exportRow);
}
