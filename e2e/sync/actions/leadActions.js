import {randomUUID} from 'node:crypto';
import {
  canDeleteLead,
  canDiscardScan,
  chooseMergeRoles,
  createColleagueChanges,
  createMergeChange,
  getDefaultSourceFields,
  getDifferingFields,
} from '@fairjot/domain';
import {includesItem, listCurrentValues, listLeadItems} from '../oracle/readItems';
import {editText, recordReview} from './fieldActions';
import {saveImage} from './recordActions';
import {listLeadPairs, listLeads} from './targets';

// Few leads make the devices work on the same ones.
const MAX_LEAD_COUNT = 3;

const canAddLead = device => device.getLeads().length < MAX_LEAD_COUNT;
const listCaptureTargets = device => (canAddLead(device) ? [{}] : []);

function recordCapture({device, journal}, leadId) {
  journal.captureIds.push(leadId);
  journal.capturerIdsByLeadId.set(leadId, device.actor.memberId);
}

/** `createChanges` turns the creation into the changes to save. Resolves to the lead's id. */
export async function createLead(context, createChanges = creation => [creation]) {
  const {device, journal, eventId} = context;
  const leadId = randomUUID();
  const lastName = `Typed ${journal.createNumber()}`;
  const payload = {eventId, fields: {lastName, isReviewed: true}};
  await device.session.saveChanges(createChanges({op: 'lead.create', leadId, payload}));
  recordCapture(context, leadId);
  journal.entries.push({leadId, field: 'lastName', value: lastName});
  return leadId;
}

async function addColleague(context) {
  const {lead, journal} = context;
  const leadId = await createLead(context, creation => createColleagueChanges(lead, creation, []));
  const copiedItems = listCurrentValues(lead).filter(({field}) =>
    ['company', 'answers', 'ratings'].includes(field),
  );
  journal.entries.push(...copiedItems.map(item => ({...item, leadId})));
  // The form shows the company that it copies.
  journal.confirmations.push({field: 'company', value: lead.company});
  journal.links.push([lead.id, leadId]);
}

export async function scanCard(context) {
  const [leadId, id] = [randomUUID(), randomUUID()];
  const payload = {eventId: context.eventId, cardImageId: id, fields: {}};
  await saveImage(context, {op: 'lead.create', leadId, payload}, {id, isCard: true});
  recordCapture(context, leadId);
}

/** A device can show a merge's result before it has the source's tombstone. */
function isCaptureShown({device, lead, journal}, captureId) {
  const firstEntry = journal.entries.find(entry => entry.leadId === captureId);
  const replacements = journal.replacements.filter(({leadId}) => leadId === lead.id);
  return (
    device.getLead(captureId)?.id === lead.id ||
    includesItem([...listLeadItems(lead), ...replacements], firstEntry)
  );
}

function removeLead(context, op) {
  const {device, lead, journal} = context;
  const captureIds = journal.captureIds.filter(id => isCaptureShown(context, id));
  const {memberId} = device.actor;
  journal.removals.push({op, memberId, captureIds, items: listLeadItems(lead)});
  return device.session.saveChanges([{op, leadId: lead.id}]);
}

/** Revokes the user's own removals. One by another device may still arrive later. */
function restoreLead({device, lead, journal}) {
  for (const removal of journal.removals.filter(
    ({memberId}) => memberId === device.actor.memberId,
  )) {
    removal.captureIds = removal.captureIds.filter(id => device.getLead(id)?.id !== lead.id);
  }
  return device.session.saveChanges([{op: 'lead.restore', leadId: lead.id}]);
}

function mergeLeads({device, lead, otherLead, choose, saveForm}) {
  const {survivor, source} = chooseMergeRoles(lead, otherLead, device.actor);
  const sourceFields = getDifferingFields(survivor, source).filter(() => choose([true, false]));
  return saveForm([createMergeChange(survivor, source, sourceFields)]);
}

/** "Open existing" on the duplicate warning, as `useLeadSaving` saves it. */
async function openExisting(context) {
  const {device, lead, otherLead, choose, saveForm} = context;
  const enteredLead = {...lead, recognizedFields: []};
  const {survivor, source} = chooseMergeRoles(otherLead, enteredLead, device.actor);
  const merge = createMergeChange(survivor, source, getDefaultSourceFields(survivor, source));
  const changes = [recordReview(context), merge];
  const saveWithEdit = edits => saveForm([...edits, ...changes]);
  await (choose([true, false])
    ? editText({...context, saveForm: saveWithEdit})
    : saveForm(changes));
}

export const LEAD_ACTIONS = {
  createLead: {weight: 1, listTargets: listCaptureTargets, run: createLead},
  scanCard: {weight: 4, listTargets: listCaptureTargets, run: scanCard},
  addColleague: {
    weight: 3,
    listTargets: device => (canAddLead(device) ? listLeads()(device) : []),
    run: addColleague,
  },
  discardScan: {
    weight: 4,
    listTargets: listLeads(
      (lead, actor) => lead.ownerId === actor.memberId && canDiscardScan(lead, actor),
    ),
    run: context => removeLead(context, 'lead.discard'),
  },
  deleteLead: {
    weight: 2,
    listTargets: listLeads(canDeleteLead),
    run: context => removeLead(context, 'lead.delete'),
  },
  restoreLead: {
    weight: 2,
    listTargets: device =>
      device
        .getDeletedLeads()
        .filter(lead => canDeleteLead(lead, device.actor))
        .map(lead => ({lead})),
    run: restoreLead,
  },
  mergeLeads: {weight: 3, listTargets: listLeadPairs(chooseMergeRoles), run: mergeLeads},
  openExisting: {
    weight: 2,
    listTargets: listLeadPairs(
      (lead, otherLead, actor) => !lead.isReviewed && chooseMergeRoles(otherLead, lead, actor),
    ),
    run: openExisting,
  },
  dismissDuplicate: {
    weight: 1,
    listTargets: listLeadPairs(),
    run: ({device, lead, otherLead}) =>
      device.session.saveChanges([
        {op: 'duplicate.dismiss', leadId: lead.id, payload: {otherLeadId: otherLead.id}},
      ]),
  },
};
