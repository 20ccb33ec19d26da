export const EXPORT_LINK_MINUTES = 15;

export const EXPORT_LINK_TEXTS = {
  en: {
    subject: 'Your Fairjot export',
    body: ({fileName, url}) =>
      `Your export ${fileName} is ready:\n\n${url}\n\nThe link works for ${EXPORT_LINK_MINUTES} minutes and for one download. Anyone who has the link can download the file, so do not forward this email.\n`,
    ready: ({fileName}) => ({
      title: 'Your export is ready',
      message: `You can download ${fileName} once.`,
      submitLabel: 'Download',
    }),
    ended: {
      title: 'This link no longer works',
      message: `An export link works for ${EXPORT_LINK_MINUTES} minutes and for one download. Start the export again in the app.`,
    },
  },
  de: {
    subject: 'Ihr Fairjot-Export',
    body: ({fileName, url}) =>
      `Ihr Export ${fileName} ist fertig:\n\n${url}\n\nDer Link gilt ${EXPORT_LINK_MINUTES} Minuten und für einen Download. Wer den Link hat, kann die Datei herunterladen. Leiten Sie diese E-Mail deshalb nicht weiter.\n`,
    ready: ({fileName}) => ({
      title: 'Ihr Export ist fertig',
      message: `Sie können ${fileName} einmal herunterladen.`,
      submitLabel: 'Herunterladen',
    }),
    ended: {
      title: 'Dieser Link gilt nicht mehr',
      message: `Ein Export-Link gilt ${EXPORT_LINK_MINUTES} Minuten und für einen Download. Starten Sie den Export in der App erneut.`,
    },
  },
};
