export {default as CardSuggestions} from './components/CardSuggestions';
export {default as ConflictSection} from './components/ConflictSection';
export {default as EarlierValuesSection} from './components/EarlierValuesSection';
