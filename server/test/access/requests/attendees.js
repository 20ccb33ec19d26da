import {saveAttendees} from '../../support/attendees.js';

export default {
  async pullAttendees({event, marker}) {
    await saveAttendees(event, [{lastName: marker}]);
    return {send: api => api.get(`/events/${event.id}/attendees`)};
  },
};
