import {COUNTRY_NAMES} from '../../countryNames.js';
import {createVocabulary} from '../vocabulary/index.js';

export const countries = createVocabulary(COUNTRY_NAMES.map(({name}) => name));
