import {getUnresolvedConflicts} from '../earlierValues.js';
import {createTombstone} from '../lead.js';
import {buildLead, commitUpdate, OWNER, TIMESTAMP} from '../testing/factories.js';
import {upgradeLead} from './upgradeLead.js';

const upgradeWithoutGuide = lead => upgradeLead(lead, {questions: []});

test('keeps the values and the field writes of a lead', () => {
  const lead = commitUpdate(buildLead(), {city: 'Bonn'});

  expect(upgradeWithoutGuide(lead)).toMatchObject({city: 'Bonn', fieldWrites: lead.fieldWrites});
});

test('keeps a tombstone without content', () => {
  const tombstone = createTombstone(buildLead());

  expect(upgradeWithoutGuide(tombstone)).toEqual(tombstone);
});

describe('notes', () => {
  const CALL = {nextStep: 'Call', assigneeId: null, dueDate: '2027-04-22', isFollowUpDone: false};

  function upgradeNotes(...notes) {
    const defaults = {id: 'note', text: '', authorId: OWNER.memberId, createdAt: TIMESTAMP};
    return upgradeWithoutGuide(
      buildLead({...CALL, notes: notes.map(note => ({...defaults, ...note}))}),
    );
  }

  test('are sorted by the time they were written', () => {
    const earlierNote = {kind: 'text', text: 'First', createdAt: '2027-04-19T10:00:00.000Z'};
    const {notes} = upgradeNotes({kind: 'text', text: 'Second'}, earlierNote);

    expect(notes.map(note => note.text)).toEqual(['First', 'Second']);
  });

  test('of a conflict become an earlier value with the same id', () => {
    const conflict = {field: 'city', losingValue: 'Bonn', winningValue: 'Ulm', isResolved: false};

    expect(upgradeNotes({kind: 'conflict', conflict})).toMatchObject({
      notes: [],
      earlierValues: [{id: 'note', field: 'city', value: 'Bonn', reason: 'conflict', isOpen: true}],
    });
  });

  test('of one conflict on two follow-up properties hold the same whole follow-up', () => {
    const [nextStep, dueDate] = ['Quote', '2027-04-29'];
    const notes = Object.entries({nextStep, dueDate}).map(([field, losingValue]) => ({
      id: `operation:${field}`,
      kind: 'conflict',
      conflict: {field, losingValue, isResolved: false},
    }));

    expect(getUnresolvedConflicts(upgradeNotes(...notes))).toMatchObject([
      {field: 'followUp', value: {...CALL, nextStep, dueDate}},
    ]);
  });

  test('of a merge become one earlier value per field, with the follow-up as one', () => {
    const discardedValues = [
      {field: 'city', value: 'Bonn'},
      {field: 'nextStep', value: 'Quote'},
      {field: 'dueDate', value: '2027-04-29'},
    ];

    expect(upgradeNotes({kind: 'merge', discardedValues}).earlierValues).toMatchObject([
      {field: 'city', value: 'Bonn'},
      {field: 'followUp', value: {...CALL, nextStep: 'Quote', dueDate: '2027-04-29'}},
    ]);
  });
});

test('records the latest write of a follow-up property for the whole follow-up', () => {
  const fieldWrites = {nextStep: {version: 3}, dueDate: {version: 2}};

  expect(upgradeWithoutGuide(buildLead({fieldWrites})).fieldWrites).toEqual({
    followUp: {version: 3},
  });
});

test('protects the recognized values of a reviewed lead from a retake', () => {
  const lead = buildLead({isReviewed: true, recognizedFields: ['lastName']});

  expect(upgradeWithoutGuide(lead).recognizedFields).toEqual([]);
});

test('puts a lead under review whose card was read after it was saved', () => {
  const lead = buildLead({isReviewed: true, uncertainFields: ['lastName']});

  expect(upgradeWithoutGuide(lead).isReviewed).toBe(false);
});
