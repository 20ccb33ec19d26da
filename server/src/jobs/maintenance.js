import {copyAwaitedCompanies} from '../services/leads/copyAwaitedCompanies.js';
import {purgeDeletedLeads} from '../services/leads/leadRemoval.js';
import {propagateWithdrawals} from '../services/leads/propagateWithdrawals.js';
import {deleteOrphanedFiles, deleteUnreferencedMedia} from '../services/media/mediaCleanup.js';
import {deleteMediaFiles, deleteTeamFiles} from '../services/media/mediaFiles.js';
import {detectMissingFiles} from '../services/media/missingMedia.js';
import {recheckFullTeams} from '../services/media/storageQuota.js';
import {enforceRetention} from '../services/retention/enforceRetention.js';

// A long purge does not delay the file deletion of an erasure.
export const concurrency = 2;

export const taskList = {
  deleteMediaFiles: ({teamId, fileIds}) => deleteMediaFiles(teamId, fileIds),
  deleteTeamFiles: ({teamId}) => deleteTeamFiles(teamId),
  propagateWithdrawals: ({teamId}) => propagateWithdrawals(teamId),
  copyAwaitedCompanies,
  purgeDeletedLeads,
  enforceRetention,
  deleteUnreferencedMedia,
  deleteOrphanedFiles,
  detectMissingFiles,
  recheckFullTeams,
};

export const cronItems = [
  {task: 'purgeDeletedLeads', match: '10 * * * *'},
  {task: 'deleteUnreferencedMedia', match: '20 * * * *'},
  {task: 'deleteOrphanedFiles', match: '30 * * * *'},
  {task: 'enforceRetention', match: '40 * * * *'},
  {task: 'detectMissingFiles', match: '50 * * * *'},
  {task: 'recheckFullTeams', match: '* * * * *'},
];
