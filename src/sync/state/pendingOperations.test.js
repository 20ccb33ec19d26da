import {randomUUID} from 'node:crypto';
import {
  buildLead,
  buildMerge,
  buildOperation,
  buildScan,
  COLLEAGUE,
  commitMerge,
  commitOperation,
  commitRecognition,
  commitToLeads,
  commitUpdate,
  OWNER,
} from '../../../domain/src/testing/factories';
import {applyPendingOperations} from './pendingOperations';

const leadId = randomUUID();
const buildEdit = title => buildOperation('lead.update', {fields: {title}}, {leadId});

function getShownLead(confirmedLead, operations) {
  const items = operations.map(operation => ({operation}));
  return applyPendingOperations(new Map([[leadId, confirmedLead]]), items, OWNER).get(leadId);
}

describe('when a pull brings operations whose response was lost', () => {
  test('the device shows its last edit, also if only that one had a conflict', () => {
    const edits = [buildEdit('Buyer'), buildEdit('CEO')];
    const editedLead = commitOperation(buildLead({id: leadId}), edits[0]);
    const contestedLead = commitUpdate(editedLead, {title: 'CTO'}, COLLEAGUE, editedLead.version);

    expect(getShownLead(commitOperation(contestedLead, edits[1]), edits).title).toBe('CEO');
  });

  test('the next edit keeps a card value that the replay has hidden', () => {
    const edit = buildEdit('Buyer');
    const scan = commitRecognition(buildScan(), {title: 'CTO'});
    const lead = commitMerge(commitOperation(buildLead({id: leadId}), edit), scan, ['title']);

    const {version} = getShownLead(lead, [edit]);

    expect(commitUpdate(lead, {title: 'CEO'}, OWNER, version).earlierValues).toContainEqual(
      expect.objectContaining({value: 'CTO'}),
    );
  });

  test('an edit that a merge has left out does not hide the survivor’s value', () => {
    const edit = buildEdit('Buyer');
    const leads = [buildLead({title: 'CTO'}), commitOperation(buildLead({id: leadId}), edit)];
    const [survivor, tombstone] = commitToLeads(leads, buildMerge(...leads));
    const leadsById = new Map([survivor, tombstone].map(lead => [lead.id, lead]));

    expect(applyPendingOperations(leadsById, [{operation: edit}], OWNER).size).toBe(0);
  });
});
