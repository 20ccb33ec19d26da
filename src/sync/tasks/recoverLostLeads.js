import {CONTACT_FIELDS, FOLLOW_UP_FIELDS, getFieldValue} from '@fairjot/domain';
import {INITIAL_RETRY_STATE} from '../retryPolicy';
import {selectConfirmedEventLeads} from '../state/leadSelectors';
import {selectMemberId} from '../state/teamSelectors';
import {saveChanges} from './editOutbox';

const RECOVERED_FIELDS = [...CONTACT_FIELDS, ...FOLLOW_UP_FIELDS, 'isReviewed', 'favorite'];

async function findLocalFile({mediaFiles, loadMedia}, id, kind) {
  const media = {id, kind};
  const isQueued = id && (await mediaFiles.getQueuedUri(media));
  const uri = id && (await (isQueued ? loadMedia(media) : mediaFiles.getCachedUri(media)));
  // The server detects a file's type from its content, so the exact type is not needed.
  return uri ? {uri, mimeType: 'application/octet-stream'} : undefined;
}

async function createRecoveryChanges(context, lead) {
  const cardFile = await findLocalFile(context, lead.cardImageId, 'card');
  const creation = {
    op: 'lead.create',
    createdAt: lead.createdAt,
    file: cardFile,
    payload: {
      eventId: lead.eventId,
      cardImageId: cardFile ? lead.cardImageId : null,
      fields: Object.fromEntries(
        RECOVERED_FIELDS.map(field => [field, getFieldValue(lead, field)]),
      ),
    },
  };
  const attachmentChanges = await Promise.all(
    lead.attachments.map(async ({id, createdAt, ...details}) => ({
      op: 'attachment.add',
      createdAt,
      payload: {attachmentId: id, ...details},
      file: await findLocalFile(context, id, details.kind),
    })),
  );
  const noteChanges = lead.notes.map(({id, text, createdAt}) => ({
    op: 'note.add',
    createdAt,
    payload: {noteId: id, text},
  }));

  return [
    creation,
    ...lead.answers.map(answer => ({op: 'answer.set', createdAt: answer.at, payload: answer})),
    ...lead.ratings.map(rating => ({op: 'rating.set', payload: rating})),
    ...noteChanges,
    ...attachmentChanges.filter(change => change.file),
    ...(lead.deleted ? [{op: 'lead.delete'}] : []),
  ].map(change => ({...change, leadId: lead.id}));
}

/** The lead's unsent operations are newer than the recovered state, so they are queued after it. */
async function recoverLead(context, lead) {
  const {outbox} = context;
  const changes = await createRecoveryChanges(context, lead);
  const unsentItems = outbox.getItems().filter(item => item.operation && item.leadId === lead.id);
  await saveChanges(context, changes);
  await outbox.addItems(unsentItems.map(item => ({...item, ...INITIAL_RETRY_STATE})));
}

/**
 * Queues the member's own leads again that a restored server backup lacks. After a complete pull,
 * those are the cached leads that still have version 0. Returns whether it queued any.
 */
export async function recoverLostLeads(context, eventId) {
  const state = context.store.getState();
  const isQueued = lead =>
    context.outbox
      .getItems()
      .some(item => item.leadId === lead.id && item.operation?.op === 'lead.create');
  const lostLeads = selectConfirmedEventLeads(state, eventId).filter(
    lead => lead.version === 0 && lead.ownerId === selectMemberId(state) && !isQueued(lead),
  );
  for (const lead of lostLeads) {
    await recoverLead(context, lead);
  }
  return lostLeads.length > 0;
}
