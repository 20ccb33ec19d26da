import {createDayFormatter, createHourFormatter, getHomeTimeZone} from '@fairjot/domain';
import {Event} from '../../models/index.js';

/** Resolves to the current `{today, hour}` in the time zone of most of the team's events. */
export async function getTeamDay(teamId) {
  const events = await Event.findAll({attributes: ['timeZone'], where: {teamId}, raw: true});
  const timeZone = getHomeTimeZone(events);
  const now = Date.now();
  return {today: createDayFormatter(timeZone)(now), hour: createHourFormatter(timeZone)(now)};
}
