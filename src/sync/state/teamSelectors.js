import {createSelector} from '@reduxjs/toolkit';

export const selectMemberId = state => state.session.memberId;
export const selectPreference = (state, name) => state.session.preferences[name];

/** The selectors below this one need a snapshot. Navigation shows no feature screen without it. */
export const selectHasTeam = state => state.team.snapshot !== null;
export const selectTeam = state => state.team.snapshot.team;
export const selectMembers = state => state.team.snapshot.members;
export const selectEvents = state => state.team.snapshot.events;
export const selectCriteria = state => state.team.snapshot.criteria;
export const selectMaterials = state => state.team.snapshot.materials;
export const selectTemplates = state => state.team.snapshot.templates;
export const selectRecipients = state => state.team.snapshot.recipients;
export const selectTargets = state => state.team.snapshot.targets;

export const selectIsStorageFull = state => selectHasTeam(state) && selectTeam(state).isStorageFull;
export const selectMediaMissingAt = state =>
  selectHasTeam(state) ? selectTeam(state).mediaMissingAt : null;

export const selectActiveMembers = createSelector([selectMembers], members =>
  members.filter(member => member.active),
);

export const selectHasConfirmedAdmin = state =>
  selectActiveMembers(state).some(
    ({role, isEmailConfirmed}) => role === 'admin' && isEmailConfirmed,
  );

/** Returns null for a deleted account, which the app shows as "former member". */
function selectMemberById(state, memberId) {
  return selectMembers(state).find(member => member.id === memberId) ?? null;
}

export const selectCurrentMember = state => selectMemberById(state, selectMemberId(state));
export const selectIsAdmin = state =>
  selectHasTeam(state) && selectCurrentMember(state)?.role === 'admin';

/** The argument that the permission rules of `@fairjot/domain` take. */
export const selectActor = createSelector([selectMemberId, selectIsAdmin], (memberId, isAdmin) => ({
  memberId,
  isAdmin,
}));

export const selectCurrentEventId = state => selectPreference(state, 'currentEventId') ?? null;

export function selectEventById(state, eventId) {
  return selectEvents(state).find(event => event.id === eventId) ?? null;
}

export const selectCurrentEvent = state => selectEventById(state, selectCurrentEventId(state));

/** Returns the event's discussion guide, in order. */
export const selectEventQuestions = createSelector(
  [state => state.team.snapshot.questions, (state, eventId) => eventId],
  (questions, eventId) =>
    questions
      .filter(question => question.eventId === eventId)
      .sort((first, second) => first.order - second.order),
);

/** True for a past event whose guide and targets the latest snapshot has left out. */
export const isEventOmitted = event => event.omittedQuestionCount !== undefined;

/** True if a past event has a guide that this device has never loaded. */
export const selectIsGuideMissing = (state, eventId) =>
  selectEventById(state, eventId)?.omittedQuestionCount > 0 &&
  selectEventQuestions(state, eventId).length === 0;
