import {buildLead} from './testing/factories.js';
import {createMemberVCard, createVCard} from './vCard.js';

const listLines = vCard => vCard.trim().split('\r\n');

test('writes the academic title as the prefix of the name', () => {
  const lead = buildLead({academicTitle: 'Dr.', firstName: 'Alex'});
  expect(listLines(createVCard(lead))).toEqual(
    expect.arrayContaining(['N:Probe;Alex;;Dr.;', 'FN:Dr. Alex Probe']),
  );
});

test("writes a member's card with the team as the company", () => {
  const member = {
    displayName: 'Robin Lee Beispiel',
    position: 'Sales, North',
    phone: '+49 30 1234567',
    email: 'robin@probe.example',
  };
  expect(listLines(createMemberVCard(member, {name: 'Probe AG'}))).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'N:Beispiel;Robin Lee;;;',
    'FN:Robin Lee Beispiel',
    'ORG:Probe AG',
    'TITLE:Sales\\, North',
    'EMAIL;TYPE=INTERNET,WORK:robin@probe.example',
    'TEL;TYPE=WORK,VOICE:+49 30 1234567',
    'END:VCARD',
  ]);
});
