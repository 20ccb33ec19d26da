import {EXPORT_LINK_TEXTS} from '../mail/exportLinkTexts.js';
import {NEUTRAL_BRAND, renderPage} from '../mail/renderPage.js';
import {Team} from '../models/index.js';
import {markCrmExportDelivered} from '../services/crm/crmExports.js';
import {hasExportFile} from '../services/exports/exportFiles.js';
import {consumeLink, findLinkedExport} from '../services/exports/exportLinks.js';
import {deleteExport} from '../services/exports/exportRemoval.js';
import {loadBrand} from '../services/mail/loadBrand.js';
import {sendExportFile} from './sendExportFile.js';

function sendEndedPage(req, res) {
  const language = req.acceptsLanguages(...Object.keys(EXPORT_LINK_TEXTS)) || 'en';
  const content = EXPORT_LINK_TEXTS[language].ended;
  res.status(410).send(renderPage({brand: NEUTRAL_BRAND, language, icon: 'clock', ...content}));
}

/** Mail scanners open every link, so a GET only offers the download. */
export async function showExportLink(req, res) {
  const exportRow = await findLinkedExport(req.params.token);
  if (!exportRow) {
    sendEndedPage(req, res);
    return;
  }
  const {teamId, language} = exportRow;
  const brand = await loadBrand(await Team.findByPk(teamId));
  const content = EXPORT_LINK_TEXTS[language].ready(exportRow);
  res.send(renderPage({brand, language, icon: 'document', ...content}));
}

export async function downloadLinkedExport(req, res) {
  const exportRow = await findLinkedExport(req.params.token);
  if (!exportRow || !hasExportFile(exportRow) || !(await consumeLink(exportRow))) {
    sendEndedPage(req, res);
    return;
  }
  try {
    // With a Content-Length, a client could disconnect before the end, which counts as a failure.
    await sendExportFile(res, exportRow);
    await markCrmExportDelivered(exportRow.id);
  } finally {
    await deleteExport(exportRow);
  }
}
