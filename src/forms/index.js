export * from './fieldSchemas';
export {default as RequestConfirmSheet} from './RequestConfirmSheet';
export {default as SaveFooter} from './SaveFooter';
export {default as SettingsForm} from './SettingsForm';
export {default as SubmitButton} from './SubmitButton';
export {useRequestForm} from './useRequestForm';
