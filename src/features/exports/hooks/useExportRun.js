import {useCallback, useEffect, useRef, useState} from 'react';
import {usePlatform} from '../../../contexts';
import {useSession} from '../../../sync';
import {selectUnsentLeads} from '../selectors';
import {shareExport, waitForMailedExport} from '../shareExport';

/**
 * @typedef {object} ExportRun
 * @property {'idle' | 'syncing' | 'unsent' | 'queued' | 'running' | 'downloading' | 'deliveryUnknown' | 'confirming' | 'unconfirmed' | 'failed'} step
 * @property {number} [fraction] the progress of the step
 * @property {object[]} [unsentLeads] with step `unsent`
 * @property {() => void} [confirm] with step `deliveryUnknown`
 * @property {() => void} [deny] with step `deliveryUnknown`
 * @property {() => void} [retry] with step `unconfirmed`
 * @property {Error} [error] with step `failed`
 */

const IDLE_RUN = {step: 'idle'};
const WAITING_STEPS = ['idle', 'unsent', 'deliveryUnknown', 'unconfirmed', 'failed'];

/**
 * Runs one export at a time, from sending this device's changes to the share sheet. Unmounting
 * cancels it.
 *
 * @param {() => Promise<import('../api').Export>} options.createExport
 * @param {(lead: object) => boolean} options.isLeadAffected whether a lead's unsent changes matter
 * @param {boolean} [options.isMailed] whether the server mails a link instead
 * @param {(finishedExport) => Promise} [options.confirmDelivery] tells the server of the delivery
 * @param {(finishedExport) => void} options.onDelivered
 * @param {(createdExport) => void} [options.onUndelivered] after a failure or a cancellation
 */
export function useExportRun({
  createExport,
  isLeadAffected,
  isMailed,
  confirmDelivery,
  onDelivered,
  onUndelivered,
}) {
  const session = useSession();
  const platform = usePlatform();
  const [run, setRun] = useState(IDLE_RUN);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelRun = useCallback(() => {
    controllerRef.current?.abort();
    setRun(IDLE_RUN);
  }, []);

  /** Resolves to the leads that are still unsent afterwards. */
  async function sendChanges(onProgress) {
    const listUnsentLeads = () => selectUnsentLeads(session.store.getState(), isLeadAffected);
    if (listUnsentLeads().length > 0) {
      onProgress({step: 'syncing', fraction: 0});
      await session.syncNow();
      await session.waitForUploads();
    }
    return listUnsentLeads();
  }

  /** The file has left the app, so the server learns of it even after a cancellation. */
  async function finishRun(finishedExport, signal) {
    const updateRun = nextRun => !signal.aborted && setRun(nextRun);
    if (confirmDelivery) {
      updateRun({step: 'confirming', fraction: 0});
      try {
        await confirmDelivery(finishedExport);
      } catch {
        updateRun({step: 'unconfirmed', retry: () => finishRun(finishedExport, signal)});
        return;
      }
    }
    if (!signal.aborted) {
      setRun(IDLE_RUN);
      onDelivered(finishedExport);
    }
  }

  async function startRun({ignoresUnsentChanges = false} = {}) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const updateRun = nextRun => !signal.aborted && setRun(nextRun);
    let createdExport;
    function endUndelivered(nextRun) {
      updateRun(nextRun);
      if (createdExport) {
        onUndelivered?.(createdExport);
      }
    }
    try {
      const unsentLeads = ignoresUnsentChanges ? [] : await sendChanges(updateRun);
      if (unsentLeads.length > 0 || signal.aborted) {
        updateRun({step: 'unsent', unsentLeads});
        return;
      }
      updateRun({step: 'queued', fraction: 0});
      const deliverExport = isMailed ? waitForMailedExport : shareExport;
      const options = {signal, onProgress: updateRun};
      createdExport = await createExport();
      const finishedExport = await deliverExport({session, platform}, createdExport, options);
      if (finishedExport?.isDeliveryUnknown && confirmDelivery) {
        updateRun({
          step: 'deliveryUnknown',
          confirm: () => finishRun(finishedExport, signal),
          deny: () => endUndelivered(IDLE_RUN),
        });
      } else if (finishedExport) {
        await finishRun(finishedExport, signal);
      } else {
        endUndelivered(IDLE_RUN);
      }
    } catch (error) {
      endUndelivered({step: 'failed', error});
    }
  }

  return {run, startRun, cancelRun, isBusy: !WAITING_STEPS.includes(run.step)};
}
