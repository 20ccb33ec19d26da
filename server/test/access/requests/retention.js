export default {
  getRetentionStatus: () => ({send: api => api.get('/retention'), otherTeamStatus: 200}),
};
