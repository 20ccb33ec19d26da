import {readReportStages} from '@fairjot/domain';
import {useSelector} from 'react-redux';
import {
  selectCriteria,
  selectEventQuestions,
  selectMaterials,
  selectOptOutLookup,
  selectTeam,
  selectTemplates,
} from '../../../sync';

export function useReportStages(lead) {
  const {hasChecklist, disabledStages} = useSelector(selectTeam);
  return readReportStages(lead, {
    hasChecklist,
    disabledStages,
    questions: useSelector(state => selectEventQuestions(state, lead.eventId)),
    criteria: useSelector(selectCriteria),
    templates: useSelector(selectTemplates),
    materials: useSelector(selectMaterials),
    getOptOutTime: useSelector(selectOptOutLookup),
  });
}
