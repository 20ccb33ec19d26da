import {createApiToken} from '../../../src/services/feed/apiTokens.js';

export default {
  async listApiTokens({admin, marker}) {
    await createApiToken(admin, marker);
    return {send: api => api.get('/api-tokens'), otherTeamStatus: 200};
  },
  createApiToken: () => ({
    send: api => api.post('/api-tokens').send({name: 'CRM'}),
    otherTeamStatus: 201,
  }),
  async revokeApiToken({admin, marker}) {
    const {token} = await createApiToken(admin, marker);
    return {send: api => api.delete(`/api-tokens/${token.id}`), otherTeamStatus: 204};
  },
};
