import {randomUUID} from 'node:crypto';
import {applyRecognition} from './recognition.js';
import {
  buildLead,
  buildOperation,
  COLLEAGUE,
  commitOperation,
  commitUpdate,
} from './testing/factories.js';

function buildScan() {
  return buildLead({lastName: '', cardImageId: randomUUID(), ocrStatus: 'pending'});
}

function recognizeFields(lead, fields, uncertainFields = []) {
  return applyRecognition(lead, {cardImageId: lead.cardImageId, fields, uncertainFields});
}

test('fills empty fields', () => {
  expect(recognizeFields(buildScan(), {company: 'Probe AG'})).toMatchObject({
    company: 'Probe AG',
    ocrStatus: 'done',
  });
});

test('keeps a typed value', () => {
  const lead = commitUpdate(buildScan(), {company: 'Probe AG'});
  expect(recognizeFields(lead, {company: 'Prohe AG'}).company).toBe('Probe AG');
});

test('leaves a field empty that the user has cleared', () => {
  const lead = commitUpdate(buildScan(), {title: ''});
  expect(recognizeFields(lead, {title: 'Buyer'}).title).toBe('');
});

test('replaces what an earlier photo yielded', () => {
  const firstResult = recognizeFields(buildScan(), {company: 'Prohe AG', city: 'Noise'});
  const retake = buildOperation('cardImage.set', {cardImageId: randomUUID()});
  const lead = recognizeFields(commitOperation(firstResult, retake), {company: 'Probe AG'});
  expect(lead).toMatchObject({company: 'Probe AG', city: ''});
});

test('ignores the result for a card that was replaced', () => {
  const lead = buildScan();
  const result = {cardImageId: randomUUID(), fields: {company: 'Probe AG'}, uncertainFields: []};
  expect(applyRecognition(lead, result)).toBe(lead);
});

test('fails when nothing was read', () => {
  expect(recognizeFields(buildScan(), {company: ''})).toMatchObject({
    ocrStatus: 'failed',
    ocrError: 'CARD_UNREADABLE',
  });
});

test('never causes a conflict', () => {
  const lead = {...recognizeFields(buildScan(), {company: 'Prohe AG'}), version: 5};
  expect(commitUpdate(lead, {company: 'Probe AG'}, COLLEAGUE).notes).toEqual([]);
});

test('clears the review mark of an edited field', () => {
  const lead = recognizeFields(buildScan(), {title: 'Buyr', city: 'Koln'}, ['title', 'city']);
  expect(commitUpdate(lead, {title: 'Buyer'}).uncertainFields).toEqual(['city']);
});
