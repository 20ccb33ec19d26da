import {
  canSeeMemberFigures,
  countAnswers,
  countScoreBands,
  listDeliveredMails,
  readConsent,
} from '@fairjot/domain';
import {getAnswerLabel, getRatedScore} from '../leadRecords.js';

/** @typedef {{title: string, bars: {label: string, count: number}[]}} Chart */

const MAX_BAR_COUNT = 14;
const MAX_MEMBER_BAR_COUNT = 8;

/** Counts each key. `initialKeys` come first, and are listed even with a count of 0. */
function countKeys(keys, initialKeys = []) {
  const counts = new Map(initialKeys.map(key => [key, 0]));
  keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return [...counts].map(([label, count]) => ({label, count}));
}

/** Keeps the order of the largest bars and sums the rest in a last one. */
function limitBars(bars, maxBarCount, labels) {
  if (bars.length <= maxBarCount) {
    return bars;
  }
  const smallBars = bars.toSorted((a, b) => b.count - a.count).slice(maxBarCount - 1);
  const count = smallBars.reduce((sum, bar) => sum + bar.count, 0);
  return [...bars.filter(bar => !smallBars.includes(bar)), {label: labels.others, count}];
}

export function listKeyFigures({leads, criteria, getOptOutTime}, formatter) {
  const {labels} = formatter;
  const countLeads = predicate => leads.filter(predicate).length;
  const sum = numbers => numbers.reduce((total, number) => total + number, 0);
  const scores = leads.map(lead => getRatedScore(lead, criteria)).filter(score => score !== null);
  const isOpen = lead => ['open', 'overdue'].includes(formatter.getFollowUpStatusToday(lead));
  return [
    [labels.leads, leads.length],
    [labels.favorites, countLeads(lead => lead.favorite)],
    [labels.averageScore, scores.length > 0 ? Math.round(sum(scores) / scores.length) : null],
    [labels.consentsSigned, countLeads(lead => readConsent(lead, getOptOutTime).isInForce)],
    [labels.mailsSent, sum(leads.map(lead => listDeliveredMails(lead).length))],
    [labels.openFollowUps, countLeads(isOpen)],
  ].map(([label, value]) => ({label, value}));
}

function createMemberChart(leads, {labels, getMemberName}) {
  // Counted by id, because two members can have the same name.
  const bars = countKeys(leads.map(lead => lead.ownerId))
    .map(bar => ({...bar, label: getMemberName(bar.label)}))
    .sort((first, second) => second.count - first.count);
  return {title: labels.leadsPerMember, bars: limitBars(bars, MAX_MEMBER_BAR_COUNT, labels)};
}

/** @returns {Chart[]} those that `reader`, an `{isAdmin}`, may see */
export function listOverviewCharts({leads, criteria, team}, formatter, reader) {
  const {labels} = formatter;
  const scoreBars = countScoreBands(leads, criteria)
    .filter(({filters, count}) => !filters.unrated || count > 0)
    .map(({filters, count}) => ({
      label: filters.unrated ? labels.notRated : `${filters.minScore}–${filters.maxScore}`,
      count,
    }));
  const statusLabels = {...labels.followUpStatuses, none: labels.noFollowUp};
  const statusBars = countKeys(leads.map(formatter.getFollowUpStatusToday), [
    'open',
    'overdue',
    'done',
    'none',
  ]).map(bar => ({...bar, label: statusLabels[bar.label]}));
  const days = leads.map(lead => formatter.getDay(lead.createdAt)).sort();
  const dayBars = countKeys(days.map(formatter.formatDay));
  const hasMemberChart = canSeeMemberFigures(team, reader);
  return [
    {title: labels.leadsPerDay, bars: limitBars(dayBars, MAX_BAR_COUNT, labels)},
    ...(hasMemberChart ? [createMemberChart(leads, formatter)] : []),
    {title: labels.leadsPerScore, bars: scoreBars},
    {title: labels.followUps, bars: statusBars},
  ];
}

/** @returns {Chart[]} one per answered question that is not free text */
export function listAnswerCharts({leads, questions}, {labels, formatValue}) {
  return countAnswers(leads, questions)
    .filter(question => question.bars.some(bar => bar.count > 0))
    .map(question => {
      const bars = question.bars.map(({label, count}) => ({label: formatValue(label), count}));
      return {
        title: getAnswerLabel(question, labels),
        bars: limitBars(bars, MAX_BAR_COUNT, labels),
      };
    });
}
