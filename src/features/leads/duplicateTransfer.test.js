import {buildLead} from '../../app/testing/factories';
import {createTransferChanges} from './duplicateTransfer';

const duplicate = buildLead({phone: '+49 30 1111'});

function createChanges({lead = buildLead(), typedValues = {}, cardUri = null}) {
  return createTransferChanges(duplicate, {lead, typedValues, cardUri}, JSON.stringify);
}

test('attaches the card as a photo with a new media id', () => {
  const lead = buildLead({cardImageId: 'card-id'});

  const [change] = createChanges({lead, cardUri: 'file:///card.jpg'});

  expect(change).toMatchObject({
    leadId: duplicate.id,
    payload: {kind: 'photo'},
    file: {uri: 'file:///card.jpg'},
  });
  expect(change.payload.attachmentId).not.toBe('card-id');
});

test('fills empty fields with typed and recognized values', () => {
  const changes = createChanges({lead: buildLead({city: 'Köln'}), typedValues: {title: 'CTO'}});

  expect(changes).toMatchObject([
    {op: 'lead.update', payload: {fields: {city: 'Köln', title: 'CTO'}}},
  ]);
});

test('leaves out a recognized value that is uncertain', () => {
  expect(createChanges({lead: buildLead({city: 'Koin', uncertainFields: ['city']})})).toEqual([]);
});

test('writes a typed value that differs to a note', () => {
  const changes = createChanges({typedValues: {phone: '+49 30 2222'}});

  expect(changes).toMatchObject([{op: 'note.add', payload: {text: '[["phone","+49 30 2222"]]'}}]);
});

test('writes no note for another letter case', () => {
  expect(createChanges({typedValues: {lastName: 'PROBE'}})).toEqual([]);
});
