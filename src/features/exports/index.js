export {default as ExportSheet} from './components/ExportSheet';
export {useLeadDataExport} from './hooks/useLeadDataExport';
