export {default as BulkMailSheet} from './components/BulkMailSheet';
export {default as MailBadges} from './components/MailBadges';
export {default as MailComposer} from './components/MailComposer';
export {default as MailHistorySection} from './components/MailHistorySection';
export {default as MailNotices} from './components/MailNotices';
export {default as OptOutWarningSheet} from './components/OptOutWarningSheet';
export {default as OwnMailFailureBanner} from './components/OwnMailFailureBanner';
export {default as SendMaterialButton} from './components/SendMaterialButton';
export {useMisaddressedMailPrompt} from './hooks/useMisaddressedMailPrompt';
