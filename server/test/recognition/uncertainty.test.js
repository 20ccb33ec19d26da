import {describe, expect, test} from 'vitest';
import {extractFields} from '../../src/recognition/fields/extractFields.js';
import {createLines, extractFromReadings} from './support/textCards.js';

describe('uncertain fields', () => {
  test('are none when all readings agree', () => {
    const lines = createLines(['Alex Probe', 'Sales Manager', 'Nordlicht GmbH', 'Tel. 030 555012']);

    expect(extractFields(lines).uncertainFields).toEqual([]);
  });

  test('include a number on which the readings differ', () => {
    const [line] = createLines(['Tel. 030 555012']);

    expect(
      extractFields([{...line, readings: [line.text, 'Tel. 030 555072']}]).uncertainFields,
    ).toEqual(['phone']);
  });

  test.each([
    {name: 'its readings differ', rows: [['alex@nordlicht.example', 'alex@nordlichl.example']]},
    {name: 'it was repaired', rows: ['Alex Holm', 'alex.h0lm@nordlicht.example']},
    {name: 'its at sign was read as a letter', rows: ['infoenordlicht.example']},
    {
      name: 'it may have lost the dot between the names',
      rows: ['Alex Probe', 'alexprobe@nordlicht.example'],
    },
    {
      name: 'it differs from the name in one letter',
      rows: ['Alex Probst', 'alex.probs@nordlicht.example'],
    },
    {name: 'its domain has an umlaut', rows: ['Kühnle GmbH', 'info@kühnle.example']},
    {name: 'its domain may be cut off', rows: ['alex@nordlicht.co']},
  ])('include an email when $name', ({rows}) => {
    expect(extractFromReadings(...rows).uncertainFields).toContain('email');
  });

  test('exclude an email that is read alike and fits the name', () => {
    const {uncertainFields} = extractFromReadings('Alex Probe', "alex.o'probe@nordlicht.example");

    expect(uncertainFields).not.toContain('email');
  });

  test('include a word of low confidence in a confident line', () => {
    const [line] = createLines(['Hafenweg 12']);

    const {uncertainFields} = extractFields([{...line, readWords: [{text: '12', confidence: 40}]}]);

    expect(uncertainFields).toEqual(['street']);
  });

  test('include a number that is too short for its country', () => {
    expect(extractFromReadings('Tel. +41 44 555 01').uncertainFields).toEqual(['phone']);
  });

  test('include an unknown name that is reordered by its mailbox', () => {
    const result = extractFromReadings('Elss Aliya', 'Inhaberin', 'aliya.elss@nordlicht.example');

    expect(result).toMatchObject({
      fields: {firstName: 'Aliya'},
      uncertainFields: expect.arrayContaining(['firstName']),
    });
  });

  test('include an unknown city without a postcode', () => {
    expect(extractFromReadings('Radom, ul. Polna 3').uncertainFields).toEqual(['city']);
  });

  test('include a company that is derived from the domain', () => {
    expect(extractFields(createLines(['info@nordlicht.example']))).toMatchObject({
      fields: {company: 'Nordlicht'},
      uncertainFields: ['company'],
    });
  });
});
