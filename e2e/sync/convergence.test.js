import * as oracle from './oracle/findViolations';
import {registerTeam, runScenario} from './runScenario';
import {listSeeds} from './seeds';

const SEEDS = listSeeds(12);
// Registering is slow, so several runs share a team, each with an event of its own.
const RUNS_PER_TEAM = 25;

const indexById = leads => Object.fromEntries(leads.map(lead => [lead.id, lead]));

let team;

describe.each(SEEDS)('after random actions, faults and restarts with seed %i', seed => {
  let result;
  let survivors;

  beforeAll(async () => {
    if ((seed - SEEDS[0]) % RUNS_PER_TEAM === 0) {
      team = await registerTeam();
    }
    result = await runScenario(team, seed);
    survivors = result.leads.filter(lead => !lead.erased);
  });

  test.each([
    ...oracle.LEAD_CHECKS,
    ['each file that nobody deleted can be downloaded', oracle.findUnreadableFiles],
    ['each saved setting is current or knowingly replaced', oracle.findLostConfiguration],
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
