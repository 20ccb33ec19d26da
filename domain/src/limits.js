const MEGABYTE = 1024 * 1024;

/** Every size and count limit that the app and the server share. Lengths count code points. */
export const LIMITS = Object.freeze({
  contactFieldLength: 254,
  nameLength: 120,
  urlLength: 2000,
  badgeCodeLength: 2000,
  passwordMinLength: 8,
  // bcrypt ignores every byte after the 72nd.
  passwordMaxBytes: 72,

  noteLength: 5000,
  answerLength: 2000,
  nextStepLength: 500,
  voiceMemoSeconds: 300,
  voiceLevelCount: 64,
  photosPerSelection: 20,
  // Keeps one encrypted lead below the 2 MB that Android reads from a storage entry.
  leadBytes: MEGABYTE,

  questionsPerEvent: 100,
  questionLength: 500,
  optionsPerQuestion: 30,
  optionLength: 200,
  criteriaPerTeam: 20,
  criterionWeight: 10,
  consentTextLength: 5000,
  purposesPerTeam: 6,
  purposeNameLength: 40,
  purposeTextLength: 500,
  targetGoal: 10000,
  eventDays: 366,
  eventCost: 1_000_000_000,

  materialsPerMail: 10,
  mailSubjectLength: 200,
  mailBodyLength: 10000,
  forwardMessageLength: 1000,
  personalSentenceLength: 1000,
  conversationIdCount: 100,
  mailFooterLength: 2000,

  documentBytes: 20 * MEGABYTE,
  imageBytes: 10 * MEGABYTE,
  imagePixels: 50_000_000,
  imageSidePixels: 16_384,
  voiceBytes: 10 * MEGABYTE,

  operationsPerBatch: 100,
  syncBodyBytes: 4 * MEGABYTE,
  mediaUrlsPerRequest: 100,
  pdfExportLeads: 2000,
  deletedLeadRetentionDays: 30,
  documentLinkDays: 30,
  optInLinkDays: 30,
  forwardLinkDays: 14,
});
