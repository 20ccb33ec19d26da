import {describe, expect, test} from 'vitest';
import {standardizeContact} from '../../src/exports/crm/standardizeContact.js';

const EMPTY_CONTACT = {country: '', postcode: '', email: '', website: '', phone: '', mobile: ''};

const standardize = fields => standardizeContact({...EMPTY_CONTACT, ...fields});

describe('country', () => {
  test.each([
    [{country: 'Deutschland'}, 'Germany', 'DE'],
    [{country: 'GERMANY'}, 'Germany', 'DE'],
    [{country: 'de'}, 'Germany', 'DE'],
    [{country: 'D'}, 'Germany', 'DE'],
    [{country: 'Oesterreich'}, 'Austria', 'AT'],
    [{country: 'U.S.A.'}, 'United States', 'US'],
    [{country: 'England'}, 'United Kingdom', 'GB'],
    [{country: 'Schweiz', phone: '+49 351 555012'}, 'Switzerland', 'CH'],
    [{postcode: 'A-6020', phone: '+49 351 555012'}, 'Austria', 'AT'],
    [{phone: '0043 512 555012', email: 'alex@probe.de'}, 'Austria', 'AT'],
    [{mobile: '+1 416 555 0142'}, 'Canada', 'CA'],
    [{email: 'alex@probe.co.uk'}, 'United Kingdom', 'GB'],
    [{email: 'alex@gmail.com', website: 'https://probe.fr/en'}, 'France', 'FR'],
  ])('reads %j as %s', (fields, country, countryCode) => {
    expect(standardize(fields)).toMatchObject({country, countryCode});
  });

  test.each([
    ['two dialing codes', {phone: '+49 351 555012', mobile: '+43 664 5550123'}],
    ['two domains', {email: 'alex@probe.at', website: 'https://probe.de'}],
    ['a generic domain', {email: 'alex@probe.io', website: 'https://probe.com'}],
    ['a mail provider', {email: 'alex@gmx.de'}],
    ['a national number', {phone: '0351 555012'}],
  ])('derives none from %s', (_name, fields) => {
    expect(standardize(fields)).toMatchObject({country: '', countryCode: ''});
  });

  test('keeps an unknown country as typed', () => {
    expect(standardize({country: 'Bayern', phone: '+43 512 555012'})).toMatchObject({
      country: 'Bayern',
      countryCode: '',
    });
  });
});

describe('phone numbers', () => {
  test.each([
    [{phone: '+49 351 555-012'}, '+49351555012'],
    [{phone: '0049 351 555012'}, '+49351555012'],
    [{phone: '+49 0351 555012'}, '+49351555012'],
    [{phone: '0351 555012', country: 'Deutschland'}, '+49351555012'],
    [{phone: '0351 555012', mobile: '+49 170 5550123'}, '+49351555012'],
    [{phone: '0351 555012', email: 'alex@probe.de'}, '+49351555012'],
    [{phone: '02 5550 1234', country: 'Italia'}, '+390255501234'],
    [{phone: '202-555-0142', country: 'USA'}, '+12025550142'],
    [{phone: '1 202 555 0142', country: 'USA'}, '+12025550142'],
    [{phone: '011 49 351 555012', country: 'USA'}, '+49351555012'],
  ])('writes %j as %s', (fields, phone) => {
    expect(standardize(fields).phone).toBe(phone);
  });

  test('converts the mobile number too', () => {
    expect(standardize({mobile: '0170 5550123', country: 'DE'}).mobile).toBe('+491705550123');
  });

  test.each([
    ['without a country', {phone: '0351 555012'}],
    ['without an area code', {phone: '3555012', country: 'Germany'}],
    ['that is invalid in the country', {phone: '0351 555012', country: 'USA'}],
    ['with an unassigned dialing code', {phone: '+999 555012'}],
  ])('keeps a number %s as typed', (_name, fields) => {
    expect(standardize(fields).phone).toBe(fields.phone);
  });
});
