/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {Schemas['MailTemplate']} template */
export function createTemplateRequest({id, name, subject, body}) {
  return {method: 'put', url: `/templates/${id}`, body: {name, subject, body}};
}

export function deleteTemplate(session, id) {
  return session.saveTeamChange(session.api.delete(`/templates/${id}`));
}

export async function fetchIsOptedOut(session, email) {
  const {data} = await session.api.post('/mail/recipient-status', {email});
  return data.isOptedOut === true;
}
