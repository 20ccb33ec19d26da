const ENGLISH_TEXTS = {
  assignmentSubject: count =>
    count === 1 ? 'A follow-up was assigned to you' : `${count} follow-ups were assigned to you`,
  morningSubject: count =>
    count === 1 ? 'A follow-up is due today' : `${count} follow-ups are due today`,
  body: (name, subject) =>
    `Hello ${name},\n\n${subject}. You can find your follow-ups in Fairjot, on the Leads tab.`,
  groups: {overdue: 'Overdue', today: 'Due today', later: 'Due later', undated: 'No due date'},
  due: day => `Due ${day}`,
  omitted: count => `Fairjot lists ${count} more.`,
  notice: 'You can turn these emails off in Fairjot, under Settings › Notifications.',
};

const GERMAN_TEXTS = {
  assignmentSubject: count =>
    count === 1
      ? 'Ihnen wurde ein Follow-up zugewiesen'
      : `Ihnen wurden ${count} Follow-ups zugewiesen`,
  morningSubject: count =>
    count === 1 ? 'Heute ist ein Follow-up fällig' : `Heute sind ${count} Follow-ups fällig`,
  body: (name, subject) =>
    `Guten Tag, ${name}!\n\n${subject}. Ihre Follow-ups finden Sie in Fairjot unter Leads.`,
  groups: {
    overdue: 'Überfällig',
    today: 'Heute fällig',
    later: 'Später fällig',
    undated: 'Ohne Termin',
  },
  due: day => `Fällig am ${day}`,
  omitted: count => `In Fairjot sehen Sie ${count} weitere.`,
  notice:
    'Sie können diese E-Mails in Fairjot unter Einstellungen › Benachrichtigungen abschalten.',
};

export const FOLLOW_UP_TEXTS = {en: ENGLISH_TEXTS, de: GERMAN_TEXTS};
