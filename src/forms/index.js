export * from './fieldSchemas';
export {default as SaveFooter} from './SaveFooter';
export {useRequestForm} from './useRequestForm';
