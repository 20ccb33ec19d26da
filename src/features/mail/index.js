export {default as MailHistorySection} from './components/MailHistorySection';
export {default as SendMaterialButton} from './components/SendMaterialButton';
