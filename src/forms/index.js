export * from './fieldSchemas';
export {default as RequestConfirmSheet} from './RequestConfirmSheet';
export {default as SaveFooter} from './SaveFooter';
export {urlSchema} from './urlSchema';
export {useRequestForm} from './useRequestForm';
