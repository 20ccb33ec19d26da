import {LIMITS} from '@fairjot/domain';

const DAY_COUNT = LIMITS.documentLinkDays;

const ENGLISH_TEXTS = {
  open: 'Open',
  linkExpiry: `Document links work for ${DAY_COUNT} days.`,
  privacy: 'Privacy notice',
  optOut: 'Unsubscribe',
  untitledDocument: 'Your document',
  downloadDocument: 'Download PDF',
  pages: {
    expired: teamName => ({
      title: 'This link has expired',
      message: `Document links work for ${DAY_COUNT} days. Reply to the email, and ${teamName} will gladly send you a new one.`,
    }),
    unavailable: teamName => ({
      title: 'This document is not available right now',
      message: `Try again later, or reply to the email, and ${teamName} will gladly send it to you.`,
    }),
    optOutConfirmation: teamName => ({
      title: 'No more emails?',
      message: `If you unsubscribe, the trade fair team of ${teamName} will send no more material to your address.`,
    }),
    optOutDone: teamName => ({
      title: 'You are unsubscribed',
      message: `The trade fair team of ${teamName} will send no more material to your address. You can close this page.`,
    }),
    invalid: () => ({
      title: 'This link does not work',
      message: 'It may have been cut off when it was copied. Open it directly from the email.',
    }),
  },
};

const GERMAN_TEXTS = {
  open: 'Öffnen',
  linkExpiry: `Links zu Dokumenten sind ${DAY_COUNT} Tage gültig.`,
  privacy: 'Datenschutzhinweise',
  optOut: 'E-Mails abbestellen',
  untitledDocument: 'Ihr Dokument',
  downloadDocument: 'PDF herunterladen',
  pages: {
    expired: teamName => ({
      title: 'Dieser Link ist abgelaufen',
      message: `Links zu Dokumenten sind ${DAY_COUNT} Tage gültig. Antworten Sie auf die E-Mail, und ${teamName} sendet Ihnen gern einen neuen.`,
    }),
    unavailable: teamName => ({
      title: 'Dieses Dokument ist gerade nicht verfügbar',
      message: `Versuchen Sie es später noch einmal, oder antworten Sie auf die E-Mail, und ${teamName} sendet es Ihnen gern zu.`,
    }),
    optOutConfirmation: teamName => ({
      title: 'Keine E-Mails mehr?',
      message: `Wenn Sie die E-Mails abbestellen, sendet das Messeteam von ${teamName} keine Unterlagen mehr an Ihre Adresse.`,
    }),
    optOutDone: teamName => ({
      title: 'Sie haben die E-Mails abbestellt',
      message: `Das Messeteam von ${teamName} sendet keine Unterlagen mehr an Ihre Adresse. Sie können diese Seite schließen.`,
    }),
    invalid: () => ({
      title: 'Dieser Link funktioniert nicht',
      message:
        'Möglicherweise wurde er beim Kopieren abgeschnitten. Öffnen Sie ihn direkt aus der E-Mail.',
    }),
  },
};

export const TEXTS = {en: ENGLISH_TEXTS, de: GERMAN_TEXTS};
