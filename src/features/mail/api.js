/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['MailTemplate']} template */
export function createTemplateRequest({id, name, subject, body}) {
  return {method: 'put', url: `/templates/${id}`, body: {name, subject, body}};
}

export function deleteTemplate(session, id) {
  return session.saveTeamChange(session.api.delete(`/templates/${id}`));
}
