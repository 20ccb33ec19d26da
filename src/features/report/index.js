export {default as EncounterNotice} from './components/EncounterNotice';
export {default as LinkedLeadsSection} from './components/LinkedLeadsSection';
export {default as ReportChecklist} from './components/ReportChecklist';
export {default as ReportFooter} from './components/ReportFooter';
export {useReportStages} from './hooks/useReportStages';
export {selectHasChecklist} from './selectors';
