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
  return readReportStages(lead, {
    questions: useSelector(state => selectEventQuestions(state, lead.eventId)),
    criteria: useSelector(selectCriteria),
    templates: useSelector(selectTemplates),
    materials: useSelector(selectMaterials),
    disabledStages: useSelector(selectTeam).disabledStages,
    getOptOutTime: useSelector(selectOptOutLookup),
  });
}
