export default {
  getRecipientStatus() {
    const body = {email: 'alex@probe.example'};
    return {send: api => api.post('/mail/recipient-status').send(body), foreignStatus: 200};
  },
};
