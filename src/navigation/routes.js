/** Screen names, with their parameters. */
export const ROUTES = Object.freeze({
  START: 'Start',
  SIGN_IN: 'SignIn', // {mode?, invitation?}
  PASSWORD_RESET: 'PasswordReset', // {email}
  TEAM_LOADING: 'TeamLoading',
  REMOVED_MEMBER: 'RemovedMember',
  EVENT_PICKER: 'EventPicker',
  EVENT_EDIT: 'EventEdit', // {eventId?}

  TABS: 'Tabs',
  LEADS: 'Leads', // {filter?: 'toReview' | 'incomplete' | 'mailFailed'}
  SCAN: 'Scan',
  MATERIALS: 'Materials',
  TEAM: 'Team',
  SETTINGS: 'Settings',

  FILTERED_LEADS: 'FilteredLeads', // {title, filters, eventId?}
  ATTENDEES: 'Attendees', // {isSearching?}
  MY_FOLLOW_UPS: 'MyFollowUps',
  LEAD_DETAIL: 'LeadDetail', // {leadId}
  LEAD_EDIT: 'LeadEdit', // {leadId?, colleagueId?, focusField?, isReviewingBatch?, refusedEdit?}
  CARD_RETAKE: 'CardRetake', // {leadId, side?: 'front' | 'back'}
  MERGE: 'Merge', // {leadId, otherLeadId}
  ATTENDEE_LIST: 'AttendeeList',
  ATTENDEE_IMPORT: 'AttendeeImport', // {eventId, file, keepsAllRows}
  CONTACT_SEARCH: 'ContactSearch', // {email?}
  RECENTLY_DELETED: 'RecentlyDeleted',
  SYNC_STATUS: 'SyncStatus',

  REPORT: 'Report', // {leadId, stageName?, questionId?}
  COLLEAGUE_SCAN: 'ColleagueScan', // {leadId}
  VOICE_MEMO: 'VoiceMemo', // {leadId}
  PHOTO_CAPTURE: 'PhotoCapture', // {leadId}
  PHOTO_GRID: 'PhotoGrid', // {leadId, kind}
  PHOTO_VIEWER: 'PhotoViewer', // {leadId, attachmentId}
  SKETCH: 'Sketch', // {leadId}
  SIGNATURE: 'Signature', // {leadId}
  SEND_MATERIAL: 'SendMaterial', // {leadId, mailId?}
  MATERIAL_VIEWER: 'MaterialViewer', // {materialId}

  PROFILE: 'Profile',
  MY_CARD: 'MyCard',
  ACCOUNT_EMAIL: 'AccountEmail',
  NOTIFICATIONS: 'Notifications',
  CHANGE_PASSWORD: 'ChangePassword',
  MEMBER_FIGURES: 'MemberFigures',
  MEMBERS: 'Members',
  TARGETS: 'Targets', // {metric?}
  TEAM_ADMIN: 'TeamAdmin',
  TEAM_NAME: 'TeamName',
  RETENTION: 'Retention',
  API_TOKENS: 'ApiTokens',
  BRANDING: 'Branding',
  EXPORT: 'Export',
  CRM_COLUMNS: 'CrmColumns', // {eventId}
  GUIDE_EDITOR: 'GuideEditor', // {eventId?}
  QUESTION_EDITOR: 'QuestionEditor', // {eventId, questionId?}
  GUIDE_PREVIEW: 'GuidePreview', // {eventId}
  REPORT_STAGES: 'ReportStages',
  CRITERIA_EDITOR: 'CriteriaEditor',
  CONSENT_EDITOR: 'ConsentEditor',
  MAIL_TEMPLATES: 'MailTemplates',
  MAIL_TEMPLATE_EDITOR: 'MailTemplateEditor', // {templateId?}
  MAIL_FOOTER: 'MailFooter',
  RECIPIENTS: 'Recipients',
  RECIPIENT_EDIT: 'RecipientEdit', // {recipientId?}
});
