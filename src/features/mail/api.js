/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['MailTemplate']} template */
export function createTemplateRequest({id, ...template}) {
  return {method: 'put', url: `/templates/${id}`, body: template};
}

export function deleteTemplate(session, id) {
  return session.saveTeamChange(session.api.delete(`/templates/${id}`));
}
