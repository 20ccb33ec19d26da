/** Hands a `fairjot://` link to the app, as the phone's system does. */
export function openAppLink({page}, appLink) {
  return page.evaluate(url => window.previewControls.openLink(url), appLink);
}

/** Opens `webLink` in the device's browser, and follows the button of the server's page. */
export async function openInvitationLink(device, webLink) {
  const browserPage = await device.context.newPage();
  await browserPage.goto(webLink);
  const appLink = await browserPage.getByRole('link').getAttribute('href');
  await browserPage.close();
  await openAppLink(device, appLink);
}
