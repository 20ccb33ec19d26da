import {createLead} from './lead.js';
import {getFieldValue, setFieldValue} from './leadFields.js';
import {mergeLeads} from './merge.js';
import {normalizePhoneWithExtension} from './phones.js';

const CREATED_AT = '2027-04-19T08:00:00.000Z';

function buildLeadWithPhone(id, phone) {
  const lead = createLead({id, eventId: 'event', ownerId: 'member', createdAt: CREATED_AT});
  return setFieldValue(lead, 'phone', phone);
}

test('stores the extension beside the number', () => {
  expect(buildLeadWithPhone('first', '202-555-0142 x11')).toMatchObject({
    phone: '202-555-0142',
    phoneExtension: '11',
  });
});

test.each([' - ext 11', ', ext. #11'])('reads "%s" as an extension', extension => {
  expect(normalizePhoneWithExtension(`202-555-0142${extension}`)).toBe('202-555-0142 x11');
});

test('drops the extension together with its number', () => {
  const lead = setFieldValue(buildLeadWithPhone('first', '202-555-0142 x11'), 'phone', '030 55501');
  expect(getFieldValue(lead, 'phone')).toBe('030 55501');
});

test("does not attach a merged lead's extension to another number", () => {
  const lead = mergeLeads(
    buildLeadWithPhone('first', '030 55501'),
    buildLeadWithPhone('second', '202-555-0142 x11'),
    {sourceFields: [], survivorVersion: 0, sourceVersion: 0},
    {memberId: 'member', deviceId: 'device', timestamp: CREATED_AT},
  );
  expect(lead).toMatchObject({phoneExtension: '', earlierValues: [{value: '202-555-0142 x11'}]});
});
