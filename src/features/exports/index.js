export {default as ContactExportSheet} from './components/ContactExportSheet';
export {default as CrmStatusSection} from './components/CrmStatusSection';
export {useLeadDataExport} from './hooks/useLeadDataExport';
