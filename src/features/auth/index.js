export {default as BrandHero} from './components/BrandHero';
export {default as DeleteAccountForm} from './components/DeleteAccountForm';
export {default as MailedCodeField} from './components/MailedCodeField';
export {default as ResendCodeButton} from './components/ResendCodeButton';
export {default as ServerBox} from './components/ServerBox';
export {mailedCodeSchema} from './schemas';
export {useServerCheck} from './useServerCheck';
