import fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {ExportRefusal} from '../../src/exports/ExportRefusal.js';
import {WRITERS_BY_FORMAT} from '../../src/exports/writers.js';
import {requestAs} from '../support/api.js';
import {
  chooseCrm,
  confirmCrmExport,
  deliverCrmExport,
  downloadCrmExport,
  requestCrmExport,
} from '../support/crm.js';
import {completeExport} from '../support/exports.js';
import {createTeam} from '../support/factories.js';
import {
  createLeadOperation,
  createNoteOperation,
  createOperation,
  pullLeads,
  pushMerge,
  pushOperations,
} from '../support/leads.js';

const TIMEOUT_MS = 180_000;
const COMPLETE_FIELDS = {company: 'Nordwerk', isReviewed: true};
const FIELD_VARIANTS = [{}, {}, {isReviewed: false}, {company: ''}];

const readLeads = async ({admin, event}) => (await pullLeads(admin, event)).leads;

/** Returns an action that passes `action` the chosen lead and the next one, if there are leads. */
function createLeadAction(action) {
  return async (context, index) => {
    const leads = (await readLeads(context)).filter(lead => !lead.erased);
    if (leads.length > 0) {
      await action(context, leads[index % leads.length], leads[(index + 1) % leads.length]);
    }
  };
}

function createCapture({event}, index) {
  const variant = FIELD_VARIANTS[index % FIELD_VARIANTS.length];
  return createLeadOperation(event, {lastName: `Probe ${index}`, ...COMPLETE_FIELDS, ...variant});
}

function pushOperation({admin}, op, {id, version}, payload) {
  return pushOperations(admin, [createOperation(op, id, payload, {version})]);
}

const LEAD_ACTIONS = {
  capture: (context, index) => pushOperations(context.admin, [createCapture(context, index)]),
  captureOffline: (context, index) => context.outbox.push(createCapture(context, index)),
  sync: ({admin, outbox}) => outbox.length > 0 && pushOperations(admin, outbox.splice(0)),
  edit: createLeadAction(({admin}, lead) => pushOperations(admin, [createNoteOperation(lead.id)])),
  complete: createLeadAction((context, lead) =>
    pushOperation(context, 'lead.update', lead, {fields: COMPLETE_FIELDS}),
  ),
  delete: createLeadAction((context, lead) => pushOperation(context, 'lead.delete', lead)),
  restore: createLeadAction((context, lead) => pushOperation(context, 'lead.restore', lead)),
  merge: createLeadAction(
    ({admin}, lead, other) => lead !== other && pushMerge(admin, lead, other),
  ),
  erase: createLeadAction(({admin}, lead) => requestAs(admin).post(`/leads/${lead.id}/erasure`)),
};

/** Records the file's lead ids, and which leads had been merged into which by then. */
async function recordFile(context, {rows}) {
  const leadIds = rows.map(row => row['Fairjot ID']);
  context.files.push({leadIds, leads: await readLeads(context)});
}

const EXPORT_ACTIONS = {
  async deliver(context) {
    await recordFile(context, await deliverCrmExport(context.admin, context.event));
  },
  async deliverAfterChange(context, index) {
    const crmExport = await downloadCrmExport(context.admin, context.event);
    await recordFile(context, crmExport);
    const actions = Object.values(LEAD_ACTIONS);
    await actions[index % actions.length](context, index);
    await confirmCrmExport(context.admin, crmExport);
  },
  async fail({admin, event}) {
    const writerSpy = vi.spyOn(WRITERS_BY_FORMAT, 'crm').mockImplementation(() => {
      throw new ExportRefusal('EXPORT_INTERRUPTED', 'Simulated failure');
    });
    await completeExport(admin, requestCrmExport(admin, event));
    writerSpy.mockRestore();
  },
  async cancel({admin, event}) {
    const {body} = await requestCrmExport(admin, event).expect(202);
    await requestAs(admin).delete(`/exports/${body.id}`).expect(204);
  },
  abandon: ({admin, event}) => downloadCrmExport(admin, event),
};

const ACTIONS = {...LEAD_ACTIONS, ...EXPORT_ACTIONS};
const ACTION_NAMES = [...Object.keys(ACTIONS), 'capture', 'capture', 'merge', 'deliver'];

function findSurvivorId(leads, leadId) {
  const {mergedIntoId} = leads.find(({id}) => id === leadId);
  return mergedIntoId ? findSurvivorId(leads, mergedIntoId) : leadId;
}

/** Returns the ids in a file whose lead, or a lead merged into it, an earlier file had held. */
function listRepeatedIds(files) {
  return files.flatMap(({leadIds, leads}, index) => {
    const earlierIds = files.slice(0, index).flatMap(file => file.leadIds);
    const survivorIds = earlierIds.map(id => findSurvivorId(leads, id));
    return leadIds.filter(id => survivorIds.includes(id));
  });
}

function listMissingIds(files) {
  const {leads} = files.at(-1);
  const survivorIds = files.flatMap(file => file.leadIds).map(id => findSurvivorId(leads, id));
  return leads
    .filter(lead => !lead.erased && !lead.deleted && lead.isReviewed && lead.company !== '')
    .map(lead => lead.id)
    .filter(id => !survivorIds.includes(id));
}

test(
  'every eligible surviving lead is in exactly one "new" export',
  async () => {
    const step = fc.tuple(fc.constantFrom(...ACTION_NAMES), fc.nat(1000));
    const property = fc.asyncProperty(
      fc.array(step, {minLength: 25, maxLength: 40}),
      async steps => {
        const context = {...(await createTeam()), outbox: [], files: []};
        await chooseCrm(context.admin);
        for (const [name, index] of [...steps, ['sync'], ['deliver']]) {
          await ACTIONS[name](context, index);
        }
        expect({
          repeatedIds: listRepeatedIds(context.files),
          missingIds: listMissingIds(context.files),
        }).toEqual({repeatedIds: [], missingIds: []});
      },
    );
    await fc.assert(property, {seed: 2027, numRuns: 12, endOnFailure: true});
  },
  TIMEOUT_MS,
);
