import {de} from './de.js';
import {en} from './en.js';

export const LABELS_BY_LANGUAGE = {de, en};
