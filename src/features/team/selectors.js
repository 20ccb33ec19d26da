import {
  canSeeMemberFigures,
  countByDay,
  createDailySeries,
  createDayFormatter,
  findGoal,
  getEventDayNumber,
  listContributions,
  rankMembers,
  TARGET_METRICS,
} from '@fairjot/domain';
import {createSelector} from '@reduxjs/toolkit';
import {
  selectActiveMembers,
  selectActor,
  selectCurrentEvent,
  selectCurrentLeads,
  selectMemberId,
  selectMembers,
  selectTargets,
  selectTeam,
} from '../../sync';

const selectMetricArgument = (state, metric) => metric;

const selectDayFormatter = createSelector(
  [state => selectCurrentEvent(state).timeZone],
  createDayFormatter,
);

/** The current day in the event's time zone. */
export const selectToday = state => selectDayFormatter(state)(Date.now());

/** 1 on the current event's first day, and null unless the event is running. */
export const selectDayNumber = state =>
  getEventDayNumber(selectCurrentEvent(state), selectToday(state));

export const selectCanSeeMemberFigures = state =>
  canSeeMemberFigures(selectTeam(state), selectActor(state));

export const selectTeamGoal = (state, metric) =>
  findGoal(selectTargets(state), {eventId: selectCurrentEvent(state).id, metric, memberId: null});

const selectContributions = createSelector(
  [selectCurrentLeads, selectMetricArgument],
  listContributions,
);

const selectCountsByDay = createSelector([selectContributions, selectDayFormatter], countByDay);

const compareNames = (first, second) => first.displayName.localeCompare(second.displayName);

export const selectMembersByName = createSelector([selectActiveMembers], members =>
  [...members].sort(compareNames),
);

export const selectFormerMembers = createSelector([selectMembers], members =>
  members.filter(member => !member.active).sort(compareNames),
);

export const selectAdminCount = state =>
  selectActiveMembers(state).filter(member => member.role === 'admin').length;

const selectStatisticsOfDay = createSelector(
  [
    selectContributions,
    selectCountsByDay,
    selectMembersByName,
    selectTargets,
    selectCurrentEvent,
    selectMetricArgument,
    (state, metric, today) => today,
  ],
  (contributions, countsByDay, members, targets, event, metric, today) => {
    const getGoal = memberId => findGoal(targets, {eventId: event.id, metric, memberId});
    return {
      count: contributions.length,
      goal: getGoal(null),
      today,
      todayCount: countsByDay.get(today) ?? 0,
      dailySeries: createDailySeries(countsByDay, event, today),
      memberRows: rankMembers(contributions, members).map(row => ({
        ...row,
        goal: row.member ? getGoal(row.member.id) : null,
      })),
    };
  },
);

/** Everything that the Team tab shows for `metric` at the current event. */
export function selectTeamStatistics(state, metric) {
  return selectStatisticsOfDay(state, metric, selectToday(state));
}

/** The signed-in member's first target in the order of `TARGET_METRICS`, or null. */
export const selectOwnTarget = createSelector(
  [selectTargets, state => selectCurrentEvent(state).id, selectMemberId],
  (targets, eventId, memberId) =>
    TARGET_METRICS.map(metric => ({
      metric,
      goal: findGoal(targets, {eventId, metric, memberId}),
    })).find(({goal}) => goal !== null) ?? null,
);

/** `(state, metric)`: the signed-in member's count. */
export const selectOwnCount = createSelector(
  [selectContributions, selectMemberId],
  (contributions, memberId) => contributions.filter(item => item.memberId === memberId).length,
);
