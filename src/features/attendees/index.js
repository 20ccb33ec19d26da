export {default as AttendeeCard} from './components/AttendeeCard';
export {default as AttendeeSearchButton} from './components/AttendeeSearchButton';
export {default as ExpectedTile} from './components/ExpectedTile';
export {selectLeadAttendee} from './selectors';
