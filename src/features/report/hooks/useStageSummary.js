import {findAssignee} from '@fairjot/domain';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useMemberName} from '../../../hooks';
import {useFormatters} from '../../../i18n';
import {selectMembers} from '../../../sync';

/** Returns `getSummary(stage)`, the few words that the checklist shows for a stage of `lead`. */
export function useStageSummary(lead) {
  const {t} = useTranslation('report');
  const {formatDayMonth} = useFormatters();
  const getMemberName = useMemberName();
  const assignee = findAssignee(lead, useSelector(selectMembers));

  function formatQuestions({missingCount, answerCount, questionCount}) {
    return missingCount > 0
      ? t('questions.missing', {count: missingCount})
      : t('questions.answered', {answerCount, questionCount});
  }

  function formatFollowUp() {
    const parts = [
      lead.nextStep,
      assignee ? getMemberName(assignee.id) : t('followUps:unassigned'),
      lead.dueDate && formatDayMonth(lead.dueDate),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  const formatters = {
    questions: formatQuestions,
    rating: ({isDone, score}) => (isDone ? t('rating.score', {score}) : t('rating.none')),
    nextStep: ({isDone}) => (isDone ? formatFollowUp() : t('nextStep.none')),
    consent: ({status}) => t(`consent.${status}`),
    material: ({status}) => t(`material.${status}`),
  };
  return stage => formatters[stage.name](stage);
}
