import {deleteUndeliveredCrmExports} from '../services/crm/crmExports.js';
import {deleteExportFile} from '../services/exports/exportFiles.js';
import {
  deleteExpiredExports,
  deleteOrphanedExportFiles,
} from '../services/exports/exportRemoval.js';
import {generateNextExport, recoverStalledExports} from '../services/exports/generateExport.js';

// A long PDF report does not hold up another team's export or the file deletion of an erasure.
export const concurrency = 2;

export const taskList = {
  generateExport: (_payload, {abortSignal}) => generateNextExport(abortSignal),
  deleteExportFile,
  recoverStalledExports,
  deleteExpiredExports,
  deleteOrphanedExportFiles,
  deleteUndeliveredCrmExports,
};

export const cronItems = [
  {task: 'recoverStalledExports', match: '* * * * *'},
  {task: 'deleteExpiredExports', match: '*/5 * * * *'},
  {task: 'deleteOrphanedExportFiles', match: '40 * * * *'},
  {task: 'deleteUndeliveredCrmExports', match: '45 3 * * *'},
];
