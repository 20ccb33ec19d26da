/**
 * Returns `{id, label}` for each current item, then for each deleted one that a lead still refers
 * to. `references` is a list of `[id, name]` pairs.
 */
function appendDeletedItems(currentItems, references, labels) {
  const labelsById = new Map(currentItems);
  for (const [id, name] of references) {
    if (!labelsById.has(id)) {
      labelsById.set(id, labels.removedItem(name));
    }
  }
  return [...labelsById].map(([id, label]) => ({id, label}));
}

/** Returns the guide's questions in order, followed by the deleted ones that `leads` answered. */
export function listQuestions(leads, questions, labels) {
  const answers = leads.flatMap(lead => lead.answers);
  return appendDeletedItems(
    questions.map(question => [question.id, question.text]),
    answers.map(answer => [answer.questionId, answer.questionText]),
    labels,
  );
}

/** Returns the team's criteria in order, followed by the deleted ones that `leads` are rated on. */
export function listCriteria(leads, criteria, labels) {
  const ratings = leads.flatMap(lead => lead.ratings);
  return appendDeletedItems(
    criteria.map(criterion => [criterion.id, criterion.name]),
    ratings.map(rating => [rating.criterionId, rating.criterionName]),
    labels,
  );
}

export function findRating(lead, criterionId) {
  return lead.ratings.find(rating => rating.criterionId === criterionId) ?? null;
}
