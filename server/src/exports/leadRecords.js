// Lays out the domain's readings of answers and ratings for tables and charts.
import {calculateScore, isRated, MAX_SCALE_VALUE, readAnswers, readRatings} from '@fairjot/domain';

/**
 * Returns the `currentItems`, then one item for each wording that only the leads still hold. Each
 * gets `readingsByLead`. `describeReading` returns a reading's `{key, label}`.
 */
function groupReadings(currentItems, leads, listReadings, describeReading) {
  const createGroup = item => ({...item, readingsByLead: new Map()});
  const groupsByKey = new Map(currentItems.map(item => [item.key, createGroup(item)]));
  for (const lead of leads) {
    for (const reading of listReadings(lead)) {
      const item = describeReading(reading);
      if (!groupsByKey.has(item.key)) {
        groupsByKey.set(item.key, createGroup(item));
      }
      groupsByKey.get(item.key).readingsByLead.set(lead, reading);
    }
  }
  return [...groupsByKey.values()];
}

export function getAnswerLabel({text, isInGuide}, labels) {
  return isInGuide ? text : labels.removedItem(text);
}

export function getRatingLabel({name, isRetired}, labels) {
  return isRetired ? labels.removedItem(name) : name;
}

/** Returns null for a lead without a rating that counts, which a score of 0 would misrepresent. */
export function getRatedScore({ratings}, criteria) {
  return isRated(ratings, criteria) ? calculateScore(ratings, criteria) : null;
}

export function listCountedAnswers(lead, questions) {
  return readAnswers(lead.answers, questions).readings.filter(({status}) => status !== 'withdrawn');
}

/** Returns a `[label, text]` pair per reading. */
export function listAnswerRows(readings, {labels, formatValue}) {
  return readings.map(reading => {
    const suffix = reading.type === 'scale' ? `/${MAX_SCALE_VALUE}` : '';
    const text = formatValue(reading.value) + suffix;
    const isWithdrawn = reading.status === 'withdrawn';
    return [getAnswerLabel(reading, labels), isWithdrawn ? labels.withdrawnAnswer(text) : text];
  });
}

/** Returns `{label, type, options, readingsByLead}` per question, without withdrawn answers. */
export function groupAnswers({leads, questions}, labels) {
  return groupReadings(
    questions.map(({id, text, type, options}) => ({key: id, label: text, type, options})),
    leads,
    lead => listCountedAnswers(lead, questions),
    reading => ({
      key: reading.isInGuide
        ? reading.questionId
        : `${reading.type} ${reading.questionId} ${reading.text}`,
      label: getAnswerLabel(reading, labels),
      type: reading.type,
      options: [],
    }),
  );
}

/** Returns `{label, readingsByLead}` per criterion. */
export function groupRatings({leads, criteria}, labels) {
  return groupReadings(
    criteria.map(({id, name}) => ({key: id, label: name})),
    leads,
    lead => readRatings(lead.ratings, criteria),
    reading => ({
      key: reading.isRetired ? `${reading.criterionId} ${reading.name}` : reading.criterionId,
      label: getRatingLabel(reading, labels),
    }),
  );
}
