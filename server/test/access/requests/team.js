import {randomUUID} from 'node:crypto';
import {Criterion, EmailConfirmation, MailTemplate, Material} from '../../../src/models/index.js';
import {getCodeExpiry, hashCode} from '../../../src/services/mailedCodes.js';
import {buildEventInput, createEmail, createMember, PASSWORD} from '../../support/factories.js';

const TEMPLATE = {name: 'Thanks', subject: 'Thank you', body: 'Hello'};
const LINK = {kind: 'link', title: 'Website', url: 'https://probe.example'};

function createTemplate(team) {
  return MailTemplate.create({
    ...TEMPLATE,
    teamId: team.id,
    name: 'Stored template',
    language: 'en',
  });
}

function createLink(team) {
  return Material.create({...LINK, teamId: team.id, title: 'Stored link'});
}

// Ids of criteria, materials and templates are unique only within a team, so another team's
// request succeeds on that team's own data.
export default {
  getTeam: () => ({send: api => api.get('/team'), otherTeamStatus: 200}),
  updateTeam: () => ({
    send: api => api.patch('/team').send({name: 'Renamed'}),
    otherTeamStatus: 200,
  }),
  regenerateInviteCode: () => ({send: api => api.post('/team/invite-code'), otherTeamStatus: 200}),
  async replaceCriteria({team}) {
    const {id} = await Criterion.create({teamId: team.id, order: 0, name: 'Need', weight: 1});
    const criteria = [{id, name: 'Budget', weight: 2}];
    return {send: api => api.put('/criteria').send({criteria}), otherTeamStatus: 200};
  },

  saveEvent: ({event}) => ({send: api => api.put(`/events/${event.id}`).send(buildEventInput())}),
  replaceQuestions({event}) {
    const questions = [{id: randomUUID(), text: 'Interested?', type: 'yesno'}];
    return {send: api => api.put(`/events/${event.id}/questions`).send({questions})};
  },
  saveTargets({event}) {
    const targets = [{memberId: null, metric: 'leads', goal: 5}];
    return {send: api => api.put(`/events/${event.id}/targets`).send({targets})};
  },

  async saveMaterial({team}) {
    const {id} = await createLink(team);
    return {send: api => api.put(`/materials/${id}`).send(LINK), otherTeamStatus: 200};
  },
  async deleteMaterial({team}) {
    const {id} = await createLink(team);
    return {send: api => api.delete(`/materials/${id}`), otherTeamStatus: 200};
  },
  async saveTemplate({team}) {
    const {id} = await createTemplate(team);
    return {send: api => api.put(`/templates/${id}`).send(TEMPLATE), otherTeamStatus: 200};
  },
  async deleteTemplate({team}) {
    const {id} = await createTemplate(team);
    return {send: api => api.delete(`/templates/${id}`), otherTeamStatus: 200};
  },

  async changeMemberRole({team}) {
    const {id} = await createMember(team);
    return {send: api => api.patch(`/members/${id}`).send({role: 'admin'})};
  },
  async removeMember({team}) {
    const {id} = await createMember(team);
    return {send: api => api.delete(`/members/${id}`)};
  },
  async anonymizeMember({team}) {
    const {id} = await createMember(team, {active: false});
    return {send: api => api.post(`/members/${id}/anonymization`), otherTeamStatus: 200};
  },

  updateAccount: () => ({
    send: api => api.patch('/account').send({displayName: 'Renamed'}),
    otherTeamStatus: 200,
  }),
  changePassword() {
    const body = {currentPassword: PASSWORD, newPassword: 'a different password'};
    return {send: api => api.post('/account/password').send(body), otherTeamStatus: 204};
  },
  requestEmailConfirmation() {
    const body = {email: createEmail(), password: PASSWORD, language: 'en'};
    return {send: api => api.post('/account/email').send(body), otherTeamStatus: 204};
  },
  async confirmEmail({member: {id: memberId, email}}) {
    const code = '123456';
    const codeHash = hashCode({purpose: 'email-confirmation', email, code});
    await EmailConfirmation.create({memberId, email, codeHash, expiresAt: getCodeExpiry()});
    return {send: api => api.post('/account/email/confirm').send({code}), otherTeamStatus: 400};
  },
  // The other team's admin is its only member, for whom the scope `account` is refused.
  deleteAccount: () => ({
    send: api => api.post('/account/deletion').send({password: PASSWORD, scope: 'account'}),
    otherTeamStatus: 409,
  }),
};
