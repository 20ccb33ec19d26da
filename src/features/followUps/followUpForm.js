import {findAssignee, hasFollowUp, LIMITS} from '@fairjot/domain';
import {object, string} from 'yup';
import {createParagraphsSchema} from '../../forms';

export const followUpSchema = object({
  nextStep: createParagraphsSchema(LIMITS.nextStepLength, {isOptional: true}),
  assigneeId: string().nullable(),
  dueDate: string().nullable(),
});

/** A new follow-up starts assigned to `memberId`. An assignee who has left is dropped. */
export function getFollowUpValues(lead, members, memberId) {
  return {
    nextStep: lead.nextStep,
    assigneeId: hasFollowUp(lead) ? (findAssignee(lead, members)?.id ?? null) : memberId,
    dueDate: lead.dueDate,
  };
}
