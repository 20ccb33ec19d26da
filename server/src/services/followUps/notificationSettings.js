import {Member} from '../../models/index.js';
import {changeTeam} from '../changeTeam.js';

/** A setting that is undefined stays as it is. */
export function updateNotifications({id, teamId}, {isAssignmentMailEnabled, isMorningMailEnabled}) {
  return changeTeam(teamId, ({transaction}) =>
    Member.update({isAssignmentMailEnabled, isMorningMailEnabled}, {where: {id}, transaction}),
  );
}
