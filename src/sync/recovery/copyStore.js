import {expandLead, getMediaIds} from '@fairjot/domain';
import {copiesChanged} from '../state/recoverySlice';
import {isCopyKey} from './archiveCache';

const listLeads = entries => Object.values(entries).flatMap(entry => entry.leads ?? []);
const listMediaIds = entries => listLeads(entries).map(expandLead).flatMap(getMediaIds);

/** Returns the ids of the files that the archived leads in `storage` reference. */
export async function readCopyMediaIds(storage) {
  return listMediaIds(await storage.readEntries(isCopyKey));
}

/** Keeps the entries that `archiveCache` wrote, and protects their leads' cached files. */
export function createCopyStore({storage, store, mediaFiles}) {
  let entries = {};

  function setEntries(newEntries) {
    entries = newEntries;
    mediaFiles.retainCachedFiles(listMediaIds(entries));
    store.dispatch(copiesChanged(listLeads(entries).map(lead => lead.id)));
  }

  /** Takes the new entries by key, with null for those to remove. */
  async function writeEntries(changes) {
    const removedKeys = Object.keys(changes).filter(key => changes[key] === null);
    const omitRemoved = source =>
      Object.fromEntries(Object.entries(source).filter(([key]) => !removedKeys.includes(key)));
    if (removedKeys.length < Object.keys(changes).length) {
      await storage.writeEntries(omitRemoved(changes));
    }
    if (removedKeys.length > 0) {
      await storage.removeEntries(removedKeys);
    }
    setEntries(omitRemoved({...entries, ...changes}));
  }

  return {
    loadCopies: async () => setEntries(await storage.readEntries(isCopyKey)),

    /** Returns the entries with an event, opt-outs or an erasure from a visitor list. */
    listTeamEntries: () => Object.values(entries).filter(entry => !entry.leads),

    /** Returns `{restoreId, lead}` for each compact lead and tombstone. */
    listLeadCopies: () =>
      Object.values(entries).flatMap(({restoreId, leads = []}) =>
        leads.map(lead => ({restoreId, lead})),
      ),

    removeTeamEntries: removedEntries =>
      writeEntries(
        Object.fromEntries(
          Object.keys(entries)
            .filter(key => removedEntries.includes(entries[key]))
            .map(key => [key, null]),
        ),
      ),

    removeLeads(leads) {
      const removedLeads = new Set(leads);
      const changes = Object.entries(entries)
        .filter(([, entry]) => entry.leads?.some(lead => removedLeads.has(lead)))
        .map(([key, entry]) => {
          const remainingLeads = entry.leads.filter(lead => !removedLeads.has(lead));
          return [key, remainingLeads.length > 0 ? {...entry, leads: remainingLeads} : null];
        });
      return writeEntries(Object.fromEntries(changes));
    },
  };
}
