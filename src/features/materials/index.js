export {useDocumentPrefetch} from './hooks/useDocumentPrefetch';
export {MATERIAL_ICONS} from './materialIcons';
