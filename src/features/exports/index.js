export {default as ContactExportSheet} from './components/ContactExportSheet';
export {default as ExportSheet} from './components/ExportSheet';
export {useLeadDataExport} from './hooks/useLeadDataExport';
