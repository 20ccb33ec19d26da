const ENGLISH_TEXTS = {
  confirm: 'Confirm consent',
  request: teamName =>
    `You agreed at our stand to receive emails from ${teamName}. This applies only once you confirm it.`,
  pages: {
    unconfirmed: teamName => ({
      title: 'Please confirm your consent',
      message: `You ticked this at the stand of ${teamName}:`,
    }),
    confirmed: () => ({
      title: 'Thank you',
      message:
        'Your consent is confirmed. You can withdraw it at any time with the unsubscribe link in our email.',
    }),
    void: teamName => ({
      title: 'This link no longer works',
      message: `To give or withdraw your consent, reply to the email from ${teamName}.`,
    }),
  },
};

const GERMAN_TEXTS = {
  confirm: 'Einwilligung bestätigen',
  request: teamName =>
    `Sie haben an unserem Stand eingewilligt, E-Mails von ${teamName} zu erhalten. Das gilt erst, wenn Sie es bestätigen.`,
  pages: {
    unconfirmed: teamName => ({
      title: 'Bitte bestätigen Sie Ihre Einwilligung',
      message: `Am Stand von ${teamName} haben Sie angekreuzt:`,
    }),
    confirmed: () => ({
      title: 'Vielen Dank',
      message:
        'Ihre Einwilligung ist bestätigt. Sie können sie jederzeit über den Link zum Abbestellen in unserer E-Mail widerrufen.',
    }),
    void: teamName => ({
      title: 'Dieser Link gilt nicht mehr',
      message: `Um eine Einwilligung zu erteilen oder zu widerrufen, antworten Sie auf die E-Mail von ${teamName}.`,
    }),
  },
};

/** `pages` has one entry per status of `readOptIn`. */
export const OPT_IN_TEXTS = {en: ENGLISH_TEXTS, de: GERMAN_TEXTS};
