import {useCallback, useEffect, useRef, useState} from 'react';
import {usePlatform} from '../../../contexts';
import {useSession} from '../../../sync';
import {selectUnsentLeads} from '../selectors';
import {shareExport} from '../shareExport';

/**
 * @typedef {object} ExportRun
 * @property {'idle' | 'syncing' | 'unsent' | 'queued' | 'running' | 'downloading' | 'failed'} step
 * @property {number} [fraction] the progress of the step
 * @property {object[]} [unsentLeads] with step `unsent`
 * @property {Error} [error] with step `failed`
 */

const IDLE_RUN = {step: 'idle'};

/**
 * Runs one export at a time, from sending this device's changes to the share sheet. Unmounting
 * cancels it.
 *
 * @param {() => Promise<import('../api').Export>} options.createExport
 * @param {(lead: object) => boolean} options.isLeadAffected whether a lead's unsent changes matter
 * @param {() => void} options.onShared
 */
export function useExportRun({createExport, isLeadAffected, onShared}) {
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

  async function startRun({ignoresUnsentChanges = false} = {}) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const updateRun = nextRun => !signal.aborted && setRun(nextRun);
    try {
      const unsentLeads = ignoresUnsentChanges ? [] : await sendChanges(updateRun);
      if (unsentLeads.length > 0 || signal.aborted) {
        updateRun({step: 'unsent', unsentLeads});
        return;
      }
      updateRun({step: 'queued', fraction: 0});
      await shareExport({session, platform}, await createExport(), {signal, onProgress: updateRun});
      if (!signal.aborted) {
        setRun(IDLE_RUN);
        onShared();
      }
    } catch (error) {
      updateRun({step: 'failed', error});
    }
  }

  return {run, startRun, cancelRun, isBusy: !['idle', 'unsent', 'failed'].includes(run.step)};
}
