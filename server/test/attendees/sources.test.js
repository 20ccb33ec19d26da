// The fixtures have the columns, delimiters and encodings of each source, and invented people.
import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import {describe, expect, test} from 'vitest';
import {readList} from '../support/attendees.js';
import {runScript} from '../support/processes.js';

const getFixturePath = name =>
  fileURLToPath(new URL(`../fixtures/attendees/${name}`, import.meta.url));
const readFixture = async name => readList(await readFile(getFixturePath(name)));

const JOERG = {
  firstName: 'Jörg',
  lastName: 'Müller',
  company: 'Nordwerk GmbH',
  email: 'j.mueller@nordwerk.example',
  phone: '+49 431 5550100',
  street: 'Hafenweg 2',
  postcode: '24103',
  city: 'Kiel',
};

describe.each(['pretix-en.csv', 'pretix-de.csv'])('%s', name => {
  test('gives a person both badge codes', async () => {
    expect((await readFixture(name)).attendees[0]).toEqual({
      ...JOERG,
      country: 'DE',
      badgeCode: 'u5wzq3k8h2m7c9p4r6t1v0x8y3b5n2d7',
      secondBadgeCode: 'K7Q2M9XHTA',
    });
  });

  test("gives nobody the address of the order's buyer", async () => {
    expect((await readFixture(name)).attendees[1]).not.toHaveProperty('email');
  });
});

test('Eventbrite attendees who share an address stay apart', async () => {
  expect((await readFixture('eventbrite.csv')).attendees).toMatchObject([
    {firstName: 'Ann', email: 'office@lee.example', badgeCode: '11800421950071001'},
    {firstName: 'Sam', email: 'office@lee.example', badgeCode: '11800421950072001'},
  ]);
});

test('Eventbrite attendees who are not attending or were refunded are skipped', async () => {
  expect((await readFixture('eventbrite.csv')).skips).toMatchObject([
    {code: 'CANCELLED', rowNumbers: [4, 5]},
  ]);
});

test.each(['outlook-en.csv', 'outlook-de.csv'])(
  '%s has a salutation and a job title',
  async name => {
    expect((await readFixture(name)).attendees).toEqual([
      {
        ...JOERG,
        salutation: 'mr',
        title: 'Einkauf',
        mobile: '0171 5550123',
        note: 'Wants a quote.\nCall first.',
      },
    ]);
  },
);

test("HubSpot's owner is the account owner, and its record id no badge code", async () => {
  expect((await readFixture('hubspot.csv')).attendees).toEqual([
    {
      firstName: 'Ann',
      lastName: 'Lee',
      company: 'Lee & Sons, Inc.',
      email: 'ann@lee.example',
      phone: '+1 202-555-0142 x11',
      accountOwner: 'Mia Kern',
    },
  ]);
});

test('a German Excel file has a meeting, and a postcode that lost its zero', async () => {
  expect((await readFixture('german-excel.csv')).attendees).toEqual([
    {
      academicTitle: 'Dr.',
      firstName: 'Renée',
      lastName: 'Weiß',
      company: 'Weiß & Söhne',
      postcode: '01067',
      country: 'Deutschland',
      note: 'Budget 20.000 €',
      customerNumber: '004711',
      accountOwner: 'Mia Kern',
      meetingDate: '2027-03-16',
      meetingTime: '10:30',
    },
  ]);
});

describe('read-attendees', () => {
  test('prints one JSON object per person without a database', async () => {
    const {stdout} = await runScript('cli/readAttendees.js', {DATABASE_URL: ''}, [
      getFixturePath('pretix-de.csv'),
    ]);

    expect(
      stdout
        .trim()
        .split('\n')
        .map(line => JSON.parse(line)),
    ).toMatchObject([
      {...JOERG, badgeCode: 'u5wzq3k8h2m7c9p4r6t1v0x8y3b5n2d7'},
      {lastName: 'Weiß', email: ''},
    ]);
  });

  test('fails when no header names a person or a company', async () => {
    const run = runScript('cli/readAttendees.js', {}, [getFixturePath('unknown-headers.csv')]);

    await expect(run).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('"Wer","Wo"'),
    });
  });
});
