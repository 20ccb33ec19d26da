import {addDays, createDayFormatter} from '@fairjot/domain';
import {EVENT_TIME_ZONE, registerMember} from './apiClient.mjs';

/** Returns the calendar day in the event's time zone that lies `dayCount` days from today. */
export function getRelativeDate(dayCount) {
  return addDays(createDayFormatter(EVENT_TIME_ZONE)(Date.now()), dayCount);
}

/**
 * Registers a team with the default guide, criteria and template, and an event on its third of
 * four days. `admin` and `event` override values of the registration and the event.
 */
export async function createTeam(apiUrl, {admin: adminValues, event: eventValues} = {}) {
  const admin = await registerMember(apiUrl, {
    companyName: 'Nordlicht Robotics',
    displayName: 'Mara Lindqvist',
    ...adminValues,
  });
  const event = await admin.api.createEvent({
    name: 'Automation Expo',
    startDate: getRelativeDate(-2),
    endDate: getRelativeDate(1),
    ...eventValues,
  });
  const {team, questions, criteria, templates} = await admin.api.get('/team');

  return {
    ...team,
    admin,
    event,
    questions,
    criteria,
    templates,
    addMember: values =>
      registerMember(apiUrl, {displayName: 'Jonas Weber', inviteCode: team.inviteCode, ...values}),
  };
}
