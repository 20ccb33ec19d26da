import {cancelCrmDelivery, confirmCrmDelivery} from '../services/crm/crmExports.js';
import {previewCrmExport} from '../services/crm/previewCrmExport.js';
import {readLeadCrmStatus} from '../services/crm/readLeadCrmStatus.js';
import {assertExportFilter} from '../validation/exports.js';

export async function sendCrmPreview({member, body}, res) {
  assertExportFilter(body);
  res.json(await previewCrmExport(member.teamId, body));
}

export async function confirmCrmExport({member, params}, res) {
  await confirmCrmDelivery(member.teamId, params.id);
  res.status(204).end();
}

export async function cancelCrmExport({member, params}, res) {
  await cancelCrmDelivery(member.teamId, params.id);
  res.status(204).end();
}

export async function sendLeadCrmStatus({member, params}, res) {
  res.json(await readLeadCrmStatus(member.teamId, params.id));
}
