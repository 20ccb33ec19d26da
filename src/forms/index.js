export * from './fieldSchemas';
export {default as RequestConfirmSheet} from './RequestConfirmSheet';
export {default as SaveFooter} from './SaveFooter';
export {useRequestForm} from './useRequestForm';
