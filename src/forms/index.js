export * from './fieldSchemas';
export {default as RequestConfirmSheet} from './RequestConfirmSheet';
export {default as SaveFooter} from './SaveFooter';
export {default as SettingsForm} from './SettingsForm';
export {default as SubmitButton} from './SubmitButton';
export {default as TeamFieldsForm} from './TeamFieldsForm';
export {default as TeamSettingsForm} from './TeamSettingsForm';
export {useRequestForm} from './useRequestForm';
export {useTeamForm} from './useTeamForm';
