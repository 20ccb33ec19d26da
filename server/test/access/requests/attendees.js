import {saveAttendees} from '../../support/attendees.js';

function prepareUpload(path) {
  const options = JSON.stringify({keepsAllRows: true});
  const content = Buffer.from('Name\nAlex Probe\n');
  return {send: api => api.post(path).field({options}).attach('file', content, 'list.csv')};
}

export default {
  async pullAttendees({event, marker}) {
    await saveAttendees(event, [{lastName: marker}]);
    return {send: api => api.get(`/events/${event.id}/attendees`)};
  },
  async deleteAttendeeList({event, marker}) {
    await saveAttendees(event, [{lastName: marker}]);
    return {send: api => api.delete(`/events/${event.id}/attendees`)};
  },
  async eraseAttendee({event, marker}) {
    const [{id}] = await saveAttendees(event, [{lastName: marker}]);
    return {send: api => api.delete(`/events/${event.id}/attendees/${id}`)};
  },
  importAttendees: ({event}) => prepareUpload(`/events/${event.id}/attendees`),
  previewAttendeeImport: ({event}) => prepareUpload(`/events/${event.id}/attendee-preview`),
};
