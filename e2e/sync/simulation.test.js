// Runs the random actions without network and database. That is fast enough to reach the rare
// orders of events in which a rule of the domain loses something.
import {LEAD_CHECKS} from './oracle/findViolations';
import {listSeeds} from './seeds';
import {runSimulation} from './simulation/runSimulation';

const SEEDS = listSeeds(300);
const TIMEOUT_MS_PER_SEED = 1000;

const violations = [];

beforeAll(async () => {
  for (const seed of SEEDS) {
    const result = await runSimulation(seed);
    for (const [rule, findViolations] of LEAD_CHECKS) {
      violations.push(...findViolations(result).map(item => ({rule, seed, item})));
    }
  }
}, SEEDS.length * TIMEOUT_MS_PER_SEED);

test.each(LEAD_CHECKS.map(([rule]) => rule))('%s', rule => {
  expect(violations.filter(violation => violation.rule === rule)).toEqual([]);
});
