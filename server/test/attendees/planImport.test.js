import fc from 'fast-check';
import {expect, test} from 'vitest';
import {planImport} from '../../src/services/attendees/planImport.js';
import {createCsv, readList} from '../support/attendees.js';

const HEADER = 'First name,Last name,Company,Email,Barcode,Note';

/** Returns the actions of the import, and the resulting attendees. */
async function applyFile(attendees, lines) {
  const {entries} = await readList(createCsv(HEADER, ...lines));
  const steps = planImport(entries, attendees);
  const results = [...attendees, ...steps.map(step => step.attendee)];
  return {
    actions: steps.map(step => step.action),
    attendees: [...new Map(results.map(attendee => [attendee.id, attendee])).values()],
  };
}

async function applyInOrder(firstLine, secondLine) {
  return (await applyFile((await applyFile([], [firstLine])).attendees, [secondLine])).attendees;
}

test("the organizer's row adds a code to an invited person, whose note stays", async () => {
  expect(await applyInOrder('Jana,Berg,Acme,,,VIP', 'Jana,Berg,Acme,,A1,')).toMatchObject([
    {badgeCode: 'A1', note: 'VIP'},
  ]);
});

test('a corrected address replaces the stored one', async () => {
  const attendees = await applyInOrder(
    'Jana,Berg,Acme,jb@acme.example,,',
    'Jana,Berg,Acme,jana@acme.example,,',
  );

  expect(attendees).toMatchObject([{email: 'jana@acme.example'}]);
});

test('a ticket that was passed on keeps nothing of its first holder', async () => {
  expect(await applyInOrder('Jana,Berg,Acme,jana@acme.example,A1,VIP', 'Tom,Lee,,,A1,')).toEqual([
    {id: expect.any(String), firstName: 'Tom', lastName: 'Lee', badgeCode: 'A1'},
  ]);
});

test('a second ticket of a person keeps both codes', async () => {
  expect(await applyInOrder('Jana,Berg,Acme,,A1,', 'Jana,Berg,Acme,,A2,')).toMatchObject([
    {badgeCode: 'A1'},
    {badgeCode: 'A2'},
  ]);
});

test('importing any file a second time changes nothing', async () => {
  const lineArbitrary = fc
    .tuple(
      fc.constantFrom('', 'Jana', 'Tom'),
      fc.constantFrom('', 'Berg', 'Lee'),
      fc.constantFrom('', 'Acme', 'Acme GmbH'),
      fc.constantFrom('', 'a@acme.example', 'b@acme.example'),
      fc.constantFrom('', 'A1', 'A2'),
      fc.constantFrom('x', 'y'),
    )
    .map(cells => cells.join(','));
  const fileArbitrary = fc.array(lineArbitrary, {minLength: 1, maxLength: 8});

  await fc.assert(
    fc.asyncProperty(fileArbitrary, fileArbitrary, async (earlierLines, lines) => {
      const earlier = await applyFile([], earlierLines);
      const first = await applyFile(earlier.attendees, lines);

      const {actions} = await applyFile(first.attendees.toReversed(), lines);

      expect(actions.filter(action => action !== 'none')).toEqual([]);
    }),
    {seed: 20270219, numRuns: 300},
  );
});
