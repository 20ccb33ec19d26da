import {compactLead, upgradeLead, upgradeTeamSnapshot} from '@fairjot/domain';
import {fetchTeam} from '../api';
import {createLeadPageIndex} from '../storage/leadPages';
import {createChunkEntries} from '../storage/teamCache';
import {upgradeOutboxItem} from './upgradeOutboxItem';

// The keys of format version 1. `teamEtag` is not copied, so that the team is fetched again.
const isPageKey = key => key.startsWith('leads:');
const isOutboxKey = key => key.startsWith('outbox:');
const isChunkKey = key => key.startsWith('teamChunk:');
const isUnchangedKey = key => /^(deviceId$|cursor:|preference:)/.test(key);

async function readSnapshot(version1Storage) {
  const chunks = await version1Storage.readEntries(isChunkKey);
  const json = Object.keys(chunks)
    .map((_key, index) => chunks[`teamChunk:${index}`])
    .join('');
  return json ? upgradeTeamSnapshot(JSON.parse(json)) : null;
}

async function copyEntries({version1Storage, storage}, matchesKey, upgradeValue = value => value) {
  const entries = Object.entries(await version1Storage.readEntries(matchesKey));
  if (entries.length > 0) {
    await storage.writeEntries(
      Object.fromEntries(entries.map(([key, value]) => [key, upgradeValue(value)])),
    );
  }
}

async function copyLeadsAndOutbox(dependencies, keys, {questions}) {
  const {version1Storage, storage} = dependencies;
  const context = {questions};
  const pageIndex = createLeadPageIndex();
  for (const pageKey of keys.filter(isPageKey)) {
    const {[pageKey]: leads} = await version1Storage.readKeys([pageKey]);
    const pages = {[pageKey]: leads.map(lead => compactLead(upgradeLead(lead, context)))};
    await storage.writeEntries({...pages, ...pageIndex.getFirstPagesEntries(pages)});
    pageIndex.recordPages(pages);
  }
  await copyEntries(dependencies, isOutboxKey, item => upgradeOutboxItem(item, context));
}

/**
 * Moves the entries of `version1Storage` to `storage`. The source is unchanged until the last step
 * clears it, so after a kill the next call writes the same keys again. Files keep their paths.
 *
 * @throws {import('../../api/HttpRequestError').HttpRequestError} only when no team is cached, as
 *   after a sign-out, and the server cannot provide it
 */
export async function upgradeStorage(dependencies) {
  const {version1Storage, storage, api} = dependencies;
  const keys = await version1Storage.listKeys();
  if (keys.length === 0) {
    return;
  }
  const cachedSnapshot = await readSnapshot(version1Storage);
  if (cachedSnapshot) {
    await storage.writeEntries(createChunkEntries(cachedSnapshot));
  }
  if (keys.some(key => isPageKey(key) || isOutboxKey(key))) {
    const snapshot = cachedSnapshot ?? (await fetchTeam(api)).snapshot;
    await copyLeadsAndOutbox(dependencies, keys, snapshot);
  }
  await copyEntries(dependencies, isUnchangedKey);
  await version1Storage.clearEntries();
}
