import {findGoal, parseGoal, TARGET_METRICS} from '@fairjot/domain';
import {object, string} from 'yup';

/** The form holds one text per metric and owner. The `memberId` null selects the team's field. */
export const getGoalFieldName = (metric, memberId) => `${metric}_${memberId ?? 'team'}`;

/** An empty text is valid, and removes the target. `1,500` becomes `1500`, as it is saved. */
export const goalSchema = string()
  .trim()
  .transform(text => String(parseGoal(text) ?? text))
  .test({message: 'team:targets.invalidGoal', test: text => !text || parseGoal(text) !== null});

/** Returns `{name, metric, memberId}` for each field of the form. */
export function listGoalFields(members) {
  const ownerIds = [null, ...members.map(member => member.id)];
  return TARGET_METRICS.flatMap(metric =>
    ownerIds.map(memberId => ({name: getGoalFieldName(metric, memberId), metric, memberId})),
  );
}

function mapGoalFields(members, getValue) {
  return Object.fromEntries(listGoalFields(members).map(field => [field.name, getValue(field)]));
}

export function createTargetSchema(members) {
  return object(mapGoalFields(members, () => goalSchema));
}

export function createTargetValues(targets, eventId, members) {
  return mapGoalFields(members, ({metric, memberId}) =>
    String(findGoal(targets, {eventId, metric, memberId}) ?? ''),
  );
}

export function listChangedTargets(savedValues, values, members) {
  return listGoalFields(members)
    .filter(({name}) => values[name] !== savedValues[name])
    .map(({name, metric, memberId}) => ({metric, memberId, goal: parseGoal(values[name] ?? '')}));
}
