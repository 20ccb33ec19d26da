import {expect, test} from './support/fixtures.mjs';
import {createLeadScreens} from './support/leads.mjs';

const LANDSCAPE = {isTablet: true, width: 1180, height: 820};

test('tablet works a lead beside the list in landscape', async ({team, openDevice}) => {
  const device = await openDevice(team.admin, LANDSCAPE);
  const {getButton, getField, getRow, openTab, takePhoto, waitForRecognition} =
    createLeadScreens(device);
  await openTab('scan');
  await takePhoto('voltahorn');
  await waitForRecognition();
  await getField('lastName').fill('Probe');
  await getField('firstName').fill('Alex');
  await getButton('common:save').click();
  await getButton('common:back').click();
  await openTab('leads');

  await getRow('Alex Probe').click();
  await getButton('leads:edit').click();
  await getField('company').fill('Probe AG');
  await getButton('common:save').click();

  await expect(device.page.getByRole('heading', {name: 'Alex Probe'}).last()).toBeVisible();
  await expect(getRow('Alex Probe')).toContainText('Probe AG');
});

test('tablet closes a lead that is deleted beside the list', async ({team, openDevice}) => {
  await team.admin.api.createLead({eventId: team.event.id, lastName: 'Probe'});
  const device = await openDevice(team.admin, LANDSCAPE);
  const {chooseMenuAction, getRow, getText} = createLeadScreens(device);
  await getRow('Probe').click();

  await chooseMenuAction('leads:menu.delete');
  await device.page
    .getByRole('dialog')
    .getByRole('button', {name: device.t('common:delete'), exact: true})
    .click();

  await expect(getText('leads:pane.title')).toBeVisible();
});

test('tablet keeps a half-typed note when the window becomes narrow', async ({
  team,
  openDevice,
}) => {
  await team.admin.api.createLead({eventId: team.event.id, lastName: 'Probe'});
  const device = await openDevice(team.admin, LANDSCAPE);
  const {getButton, getRow} = createLeadScreens(device);
  const noteField = device.page.getByRole('dialog').getByRole('textbox');
  await getRow('Probe').click();
  await getButton('conversation:actions.note').click();
  await noteField.fill('Call in May');

  await device.page.setViewportSize({width: 600, height: 960});

  await expect(device.page.getByRole('searchbox')).toBeHidden();
  await expect(noteField).toHaveValue('Call in May');
});
