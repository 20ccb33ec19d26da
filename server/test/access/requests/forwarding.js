import {randomUUID} from 'node:crypto';
import {createEmail} from '../../support/factories.js';
import {createRecipient} from '../../support/forwarding.js';

// A recipient's id is unique only within a team.
export default {
  saveRecipient() {
    const body = {name: 'Kim Vertrieb', email: createEmail()};
    return {send: api => api.put(`/recipients/${randomUUID()}`).send(body), otherTeamStatus: 200};
  },
  async renameRecipient({team, marker}) {
    const {id} = await createRecipient(team, {name: marker});
    return {send: api => api.patch(`/recipients/${id}`).send({name: 'Kim Weber'})};
  },
  async reinviteRecipient({team, marker}) {
    const {id} = await createRecipient(team, {name: marker, status: 'invited'});
    return {send: api => api.post(`/recipients/${id}/invitation`)};
  },
  async deleteRecipient({team, marker}) {
    const {id} = await createRecipient(team, {name: marker});
    return {send: api => api.delete(`/recipients/${id}`), otherTeamStatus: 200};
  },
  updateNotifications: () => ({
    send: api => api.patch('/account/notifications').send({isMorningMailEnabled: false}),
    otherTeamStatus: 200,
  }),
};
