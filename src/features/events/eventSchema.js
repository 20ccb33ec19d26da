import {countDaysBetween, LIMITS} from '@fairjot/domain';
import {object, string} from 'yup';
import {nameSchema} from '../../forms';

export const eventSchema = object({
  name: nameSchema,
  endDate: string()
    .test('order', 'events:form.endBeforeStart', (endDate, {parent}) => endDate >= parent.startDate)
    .test(
      'duration',
      'events:form.tooLong',
      (endDate, {parent}) => countDaysBetween(parent.startDate, endDate) < LIMITS.eventDays,
    ),
});
