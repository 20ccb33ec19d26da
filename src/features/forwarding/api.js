export function saveRecipient(session, {id, name, email}) {
  return session.saveTeamChange(session.api.put(`/recipients/${id}`, {name, email}));
}

export function renameRecipient(session, {id, name}) {
  return session.saveTeamChange(session.api.patch(`/recipients/${id}`, {name}));
}

export function reinviteRecipient(session, id) {
  return session.saveTeamChange(session.api.post(`/recipients/${id}/invitation`));
}

export function deleteRecipient(session, id) {
  return session.saveTeamChange(session.api.delete(`/recipients/${id}`));
}
