/** Opens the sign-in form from the start screen, and submits it. */
export async function submitSignIn({page, t}, {email, password}) {
  const signInButton = page.getByRole('button', {name: t('auth:signIn'), exact: true});
  await signInButton.click();
  await page.getByLabel(t('auth:email'), {exact: true}).fill(email);
  await page.getByLabel(t('auth:password'), {exact: true}).fill(password);
  await signInButton.click();
}

/**
 * Signs in through the app's screens, from the start screen to the Leads tab.
 * `eventName` chooses the event; the default is the one that the `team` fixture creates.
 */
export async function signIn({page, t}, member, {eventName = 'Automation Expo'} = {}) {
  await submitSignIn({page, t}, member);
  await page.getByText(eventName, {exact: true}).filter({visible: true}).click();
  await page.getByRole('tab', {name: t('tabs.leads')}).waitFor();
}
