import fc from 'fast-check';
import {CONFIGURATION_ACTIONS} from './configurationActions';
import {DEVICE_ACTIONS} from './deviceActions';
import {FIELD_ACTIONS} from './fieldActions';
import {createLead, LEAD_ACTIONS, scanCard} from './leadActions';
import {RECORD_ACTIONS} from './recordActions';

const STEP_COUNT = 40;
// More than any one step consumes.
const CHOICES_PER_STEP = 12;

/** An action is `{weight, run(context), listTargets?(device)}`. A target extends the context. */
const ACTIONS = Object.values({
  ...FIELD_ACTIONS,
  ...RECORD_ACTIONS,
  ...LEAD_ACTIONS,
  ...CONFIGURATION_ACTIONS,
  ...DEVICE_ACTIONS,
});

/** Returns `choose(options)`, which takes its decisions from `numbers`. */
function createChooser(numbers) {
  return options => options[numbers.pop() % options.length];
}

function runStep(scenario, choose) {
  const device = choose(scenario.devices);
  const candidates = ACTIONS.flatMap(({weight, run, listTargets}) => {
    const targets = listTargets ? listTargets(device) : [{}];
    return targets.length > 0 ? Array(weight).fill({run, targets}) : [];
  });
  const {run, targets} = choose(candidates);

  /** A sync can complete between opening a form and saving it. */
  async function saveForm(changes) {
    if (choose([true, false, false, false, false])) {
      await device.session.syncNow();
    }
    await device.session.saveChanges(changes);
  }
  return run({...scenario, ...choose(targets), device, choose, saveForm});
}

/** Every device starts with one typed lead and two scans, each from another member. */
async function captureInitialLeads(scenario) {
  const [firstDevice, ...otherDevices] = scenario.devices;
  await createLead({...scenario, device: firstDevice});
  for (const device of otherDevices) {
    await scanCard({...scenario, device});
  }
  await Promise.all(scenario.devices.map(device => device.synchronize()));
  await Promise.all(scenario.devices.map(device => device.session.pullEvent(scenario.eventId)));
}

/**
 * The seed fixes the choices. What they apply to also depends on the timing of the background sync.
 * @param {{devices: object[], journal: object, eventId: string, recognizeNextCard: Function}} scenario
 */
export async function runRandomActions(scenario, seed) {
  await captureInitialLeads(scenario);
  const choices = fc.array(fc.nat(), {minLength: CHOICES_PER_STEP, maxLength: CHOICES_PER_STEP});
  for (const numbers of fc.sample(choices, {seed, numRuns: STEP_COUNT, unbiased: true})) {
    await runStep(scenario, createChooser(numbers));
  }
}
