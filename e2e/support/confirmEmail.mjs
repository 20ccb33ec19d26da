/** Confirms a member's address with the code that the server mails to it. */
export async function confirmEmail({api, email}, inbox) {
  await api.post('/account/email', {email, language: 'en'});
  const [code] = (await inbox.waitForMail(email)).text.match(/\d{6,}/);
  await api.post('/account/email/confirm', {code});
}
