export {eraseAttendee} from './api';
export {default as AttendeeMatches} from './components/AttendeeMatches';
