// The editable content that a new team starts with. `dependsOn` is an earlier question's index.
const ENGLISH_DEFAULTS = {
  criteria: [
    {name: 'Need', weight: 3},
    {name: 'Budget', weight: 2},
    {name: 'Decision power', weight: 2},
  ],
  template: {
    name: 'Thank you',
    subject: 'Thank you for visiting our stand',
    body: '{{greeting}},\n\nThank you for visiting our stand. As promised, here is the information we talked about. If you have any questions, just reply to this email.\n\nKind regards,\n{{senderName}}\n{{senderPosition}}\n{{senderPhone}}',
  },
  questions: [
    {
      text: 'Who is the visitor?',
      type: 'single',
      options: ['Prospect', 'Customer', 'Partner', 'Supplier', 'Press', 'Other'],
      required: true,
    },
    {
      text: 'What are they interested in?',
      type: 'multi',
      options: ['Products', 'Services', 'Prices', 'A demo', 'A partnership'],
    },
    {text: 'Is there a specific project?', type: 'yesno'},
    {
      text: 'When will they decide?',
      type: 'single',
      options: ['Within 3 months', 'In 3 to 12 months', 'Later'],
      dependsOn: 2,
    },
    {text: 'What matters most to them?', type: 'text'},
  ],
};

const GERMAN_DEFAULTS = {
  criteria: [
    {name: 'Bedarf', weight: 3},
    {name: 'Budget', weight: 2},
    {name: 'Entscheidungsbefugnis', weight: 2},
  ],
  template: {
    name: 'Dankeschön',
    subject: 'Vielen Dank für Ihren Besuch an unserem Stand',
    body: '{{greeting}},\n\nvielen Dank für Ihren Besuch an unserem Stand. Wie besprochen erhalten Sie hier unsere Informationen. Bei Fragen antworten Sie einfach auf diese E-Mail.\n\nMit freundlichen Grüßen\n{{senderName}}\n{{senderPosition}}\n{{senderPhone}}',
  },
  questions: [
    {
      text: 'Wer ist der Kontakt?',
      type: 'single',
      options: ['Interessent', 'Kunde', 'Partner', 'Lieferant', 'Presse', 'Sonstige'],
      required: true,
    },
    {
      text: 'Woran besteht Interesse?',
      type: 'multi',
      options: ['Produkte', 'Dienstleistungen', 'Preise', 'Vorführung', 'Partnerschaft'],
    },
    {text: 'Gibt es ein konkretes Projekt?', type: 'yesno'},
    {
      text: 'Wann fällt die Entscheidung?',
      type: 'single',
      options: ['Innerhalb von 3 Monaten', 'In 3 bis 12 Monaten', 'Später'],
      dependsOn: 2,
    },
    {text: 'Was ist dem Kontakt am wichtigsten?', type: 'text'},
  ],
};

export const TEAM_DEFAULTS = {en: ENGLISH_DEFAULTS, de: GERMAN_DEFAULTS};
