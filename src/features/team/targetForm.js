import {findGoal, parseGoal, TARGET_METRICS} from '@fairjot/domain';
import {object, string} from 'yup';

// The form holds one text per metric and owner: `{leads: {team: '200', [memberId]: '25'}, …}`.
const TEAM_KEY = 'team';

const getOwnerKey = memberId => memberId ?? TEAM_KEY;

/** The `memberId` null selects the team's field. */
export const getGoalFieldName = (metric, memberId) => `${metric}.${getOwnerKey(memberId)}`;

/** An empty text is valid, and removes the target. */
export const goalSchema = string()
  .trim()
  .test({message: 'team:targets.invalidGoal', test: text => !text || parseGoal(text) !== null});

const listOwnerIds = members => [null, ...members.map(member => member.id)];

function mapMetrics(getValue) {
  return Object.fromEntries(TARGET_METRICS.map(metric => [metric, getValue(metric)]));
}

function mapOwners(members, getValue) {
  return Object.fromEntries(listOwnerIds(members).map(id => [getOwnerKey(id), getValue(id)]));
}

export function createTargetSchema(members) {
  return object(mapMetrics(() => object(mapOwners(members, () => goalSchema))));
}

export function createTargetValues(targets, eventId, members) {
  return mapMetrics(metric =>
    mapOwners(members, memberId => String(findGoal(targets, {eventId, metric, memberId}) ?? '')),
  );
}

/** Lists only the edited goals, so that saving keeps what another admin has set meanwhile. */
export function listChangedTargets(initialValues, values, members) {
  const readGoal = (source, {metric, memberId}) =>
    parseGoal(source[metric][getOwnerKey(memberId)] ?? '');
  return TARGET_METRICS.flatMap(metric =>
    listOwnerIds(members).map(memberId => ({metric, memberId})),
  )
    .map(target => ({...target, goal: readGoal(values, target)}))
    .filter(target => target.goal !== readGoal(initialValues, target));
}
