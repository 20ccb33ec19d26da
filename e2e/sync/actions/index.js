import {CONFIGURATION_ACTIONS} from './configurationActions';
import {createChooser} from './createChooser';
import {DEVICE_ACTIONS} from './deviceActions';
import {FIELD_ACTIONS} from './fieldActions';
import {createLead, LEAD_ACTIONS, scanCard} from './leadActions';
import {RECORD_ACTIONS} from './recordActions';

const STEP_COUNT = 40;

/**
 * An action is `{weight, run(context), listTargets?(device)}`. A target extends the context. The
 * weight counts only while there is a target, so an action that rarely has one needs a high one.
 */
export const LEAD_WORK_ACTIONS = Object.values({
  ...FIELD_ACTIONS,
  ...RECORD_ACTIONS,
  ...LEAD_ACTIONS,
  ...DEVICE_ACTIONS,
});
export const ALL_ACTIONS = [...LEAD_WORK_ACTIONS, ...Object.values(CONFIGURATION_ACTIONS)];

function runStep(scenario, actions, choose) {
  const device = choose(scenario.devices);
  const candidates = actions.flatMap(({weight, run, listTargets}) => {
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

/**
 * Every device starts with two scans and one typed lead, each from another member. The one who is
 * no admin captures first, so that merges test whether that lead stays theirs.
 */
async function captureInitialLeads(scenario) {
  const [firstAdminDevice, secondAdminDevice, memberDevice] = scenario.devices;
  await scanCard({...scenario, device: memberDevice});
  await scanCard({...scenario, device: secondAdminDevice});
  await createLead({...scenario, device: firstAdminDevice});
  await Promise.all(scenario.devices.map(device => device.synchronize()));
  await Promise.all(scenario.devices.map(device => device.session.pullEvent(scenario.eventId)));
}

/** @param {{devices: object[], journal: object, eventId: string, recognizeNextCard: Function}} scenario */
export async function runRandomActions(scenario, actions, seed) {
  const choose = createChooser(seed);
  await captureInitialLeads(scenario);
  for (let index = 0; index < STEP_COUNT; index++) {
    await runStep(scenario, actions, choose);
  }
}
