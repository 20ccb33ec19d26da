import {mergeTemplate} from './mergeTemplate.js';
import {buildLead} from './testing/factories.js';

const CONTEXT = {
  contact: buildLead({salutation: 'ms', language: 'en'}),
  sender: {displayName: 'Sam Muster', position: 'Sales', phone: '030 1234'},
  eventName: 'Probe Expo',
};

function mergeBody(body, personalSentence) {
  return mergeTemplate({language: 'de', subject: 'Hi', body}, {...CONTEXT, personalSentence});
}

test("greets in the template's language", () => {
  expect(mergeBody('{{greeting}},').body).toBe('Sehr geehrte Frau Probe,');
});

test("merges the event's name and the sender's position and phone", () => {
  const {body} = mergeBody('{{eventName}}: {{senderPosition}}, {{senderPhone}}');
  expect(body).toBe('Probe Expo: Sales, 030 1234');
});

test("lists only the sender's details that the text holds", () => {
  expect(mergeBody('Call {{senderPhone}}').senderDetails).toEqual(['030 1234']);
});

test.each([
  ['Hi,\n\nthanks.\n\nRegards\n\nSam', 'Hi,\n\nthanks.\n\nP.\n\nRegards\n\nSam'],
  ['Hi,\nthanks.\n\nSam', 'Hi,\nthanks.\n\nP.\n\nSam'],
  ['Thanks.', 'Thanks.\n\nP.'],
])('inserts the personal sentence into %j', (body, expectedBody) => {
  expect(mergeBody(body, ' P. ').body).toBe(expectedBody);
});

test('does not merge placeholders in the personal sentence', () => {
  expect(mergeBody('Hi', '{{lastName}}').body).toBe('Hi\n\n{{lastName}}');
});
