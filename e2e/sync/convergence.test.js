import * as oracle from './oracle/findViolations';
import {registerTeam, runScenario} from './runScenario';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 12);
const SEEDS = Array.from({length: SEED_COUNT}, (_, index) => FIRST_SEED + index);
// Registering is slow, so several runs share a team, each with an event of its own.
const RUNS_PER_TEAM = 25;

const indexById = leads => Object.fromEntries(leads.map(lead => [lead.id, lead]));

let team;

describe.each(SEEDS)('after random actions, faults and restarts with seed %i', seed => {
  let result;
  let survivors;

  beforeAll(async () => {
    if ((seed - FIRST_SEED) % RUNS_PER_TEAM === 0) {
      team = await registerTeam();
    }
    result = await runScenario(team, seed);
    survivors = result.leads.filter(lead => !lead.erased);
  });

  test.each([
    ['each entry is current, restorable or knowingly replaced', oracle.findLostEntries],
    ['each card has been read, and its values kept likewise', oracle.findLostCardValues],
    ['each file that nobody deleted can be downloaded', oracle.findUnreadableFiles],
    ['each saved setting is current or knowingly replaced', oracle.findLostConfiguration],
    ['a deleted lead holds only captures that somebody removed', oracle.findUnrequestedDeletions],
    ['a discarded scan holds only entries that its user saw', oracle.findUnseenDiscardedEntries],
    ['each current value was entered or read as a whole', oracle.findInventedValues],
    ['a reviewed lead shows no card value that nobody saw', oracle.findUnseenReviewedValues],
    ['no note, file or mail exists twice', oracle.findRepeatedRecords],
    ['each deliverable mail is marked as sent', oracle.findUnsentMails],
  ])('%s', (name, findViolations) => {
    expect(findViolations(result)).toEqual([]);
  });

  test('each mail that is marked as sent has arrived once', () => {
    const mails = survivors.flatMap(lead => lead.sentMails).filter(mail => mail.status === 'sent');
    expect(result.deliveredMailIds.sort()).toEqual(mails.map(({id}) => id).sort());
  });

  test('each device has the server’s leads', () => {
    const deviceLeads = result.deviceStates.map(({leads}) => indexById(leads));
    expect(deviceLeads).toEqual(deviceLeads.map(() => indexById(survivors)));
  });

  test('each outbox is empty', () => {
    expect(result.deviceStates.flatMap(({items}) => items)).toEqual([]);
  });

  test('no device has been signed out', () => {
    expect(result.deviceStates.flatMap(({sessionEndCodes}) => sessionEndCodes)).toEqual([]);
  });

  test('delivering every operation again changes nothing', () => {
    expect(result.leadsAfterReplay).toEqual(result.leads);
  });
});
