const en = {
  title: 'Management summary',
  footer: 'Holds no personal data of visitors',
  leadUnit: count => (count === 1 ? 'lead' : 'leads'),
  ofGoal: (goal, percent) => `of ${goal} leads · ${percent} of the target`,
  change: (percent, eventName) => `${percent} vs. ${eventName}`,
  changeOnDay: (percent, eventName, day) => `${percent} vs. day ${day} of ${eventName}`,
  highScore: score => `Leads with a score of ${score}+`,
  completeReports: 'Complete reports',
  cost: 'Cost of the event',
  costPerLead: 'Cost per lead',
  leadsPerHour: 'Leads per hour, all days',
  comparison: 'Comparison',
  leadsByDay: day => `Leads by the end of day ${day}`,
  allLeads: 'All leads',
};

const de = {
  title: 'Management-Übersicht',
  footer: 'Enthält keine personenbezogenen Daten von Besuchern',
  leadUnit: count => (count === 1 ? 'Lead' : 'Leads'),
  ofGoal: (goal, percent) => `von ${goal} Leads · ${percent} des Ziels`,
  change: (percent, eventName) => `${percent} gegenüber ${eventName}`,
  changeOnDay: (percent, eventName, day) => `${percent} gegenüber Tag ${day} von ${eventName}`,
  highScore: score => `Leads mit Bewertung ${score}+`,
  completeReports: 'Vollständige Berichte',
  cost: 'Kosten der Messe',
  costPerLead: 'Kosten pro Lead',
  leadsPerHour: 'Leads pro Stunde, alle Tage',
  comparison: 'Vergleich',
  leadsByDay: day => `Leads bis Tag ${day}`,
  allLeads: 'Alle Leads',
};

export const SUMMARY_LABELS_BY_LANGUAGE = {en, de};
