export {formatAnswerValue} from './answers';
export {default as ConversationActions} from './components/ConversationActions';
export {default as ConversationSections} from './components/ConversationSections';
export {default as ConsentBadge} from './components/drawing/ConsentBadge';
export {default as NoteSheet} from './components/notes/NoteSheet';
export {default as Questionnaire} from './components/questionnaire/Questionnaire';
