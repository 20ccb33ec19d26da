export {useRetentionTexts} from './useRetentionTexts';
