import {FAULTS} from '../startFaultProxy';

const FAULT_PATHS = ['/sync', '/sync', '/sync', '/media', '/leads', '/auth/refresh', '/events'];

export const DEVICE_ACTIONS = {
  synchronize: {weight: 5, run: ({device}) => device.synchronize()},
  recognizeCard: {
    weight: 4,
    async run({device, eventId, recognizeNextCard}) {
      await device.synchronize();
      await recognizeNextCard();
      await device.session.pullEvent(eventId);
    },
  },
  restart: {weight: 2, run: ({device, choose}) => device.restartDuringSync(choose([1, 2, 3]))},
  addFault: {
    weight: 8,
    run: ({device, choose}) => device.addFault({fault: choose(FAULTS), path: choose(FAULT_PATHS)}),
  },
  toggleOffline: {weight: 3, run: ({device}) => device.toggleOffline()},
};
