import {findGoal, listEarlierEvents} from '@fairjot/domain';
import {Event, Target} from '../../models/index.js';
import {readEventLeads} from '../leads/leadReader.js';
import {loadReport} from './loadReport.js';

/** Returns the event that Results compares with at first, and of its leads only what is counted. */
async function loadEarlierEvent(currentEvent) {
  const {teamId} = currentEvent;
  const events = await Event.findAll({where: {teamId}, order: ['id'], raw: true});
  const [event] = listEarlierEvents(events, currentEvent);
  if (!event) {
    return null;
  }
  const leads = [];
  for await (const {createdAt, ratings} of readEventLeads(teamId, event.id)) {
    leads.push({createdAt, ratings});
  }
  return {event, leads};
}

export async function loadSummaryReport(exportRow) {
  const report = await loadReport(exportRow);
  const {eventId} = exportRow;
  const targets = await Target.findAll({where: {eventId}, raw: true});
  return {
    ...report,
    goal: findGoal(targets, {eventId, metric: 'leads', memberId: null}),
    earlier: await loadEarlierEvent(report.event),
  };
}
