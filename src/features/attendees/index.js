export {default as AttendeeCard} from './components/AttendeeCard';
export {default as AttendeeListCard} from './components/AttendeeListCard';
export {default as AttendeeSearchButton} from './components/AttendeeSearchButton';
export {selectLeadAttendee} from './selectors';
