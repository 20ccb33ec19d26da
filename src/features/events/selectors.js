import {createSelector} from '@reduxjs/toolkit';
import {selectEvents} from '../../sync';

export const selectEventsByNewest = createSelector([selectEvents], events =>
  [...events].sort((first, second) => second.startDate.localeCompare(first.startDate)),
);

export const selectEventsWithGuide = createSelector(
  [selectEventsByNewest, state => state.team.snapshot.questions],
  (events, questions) =>
    events.filter(({id, omittedQuestionCount}) =>
      omittedQuestionCount === undefined
        ? questions.some(({eventId}) => eventId === id)
        : omittedQuestionCount > 0,
    ),
);
