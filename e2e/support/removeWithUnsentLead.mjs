import {createLeadScreens} from './leads.mjs';

/** Removes `member` while their offline `device` holds a new lead. Returns the new invite code. */
export async function removeWithUnsentLead(team, member, device) {
  const screens = createLeadScreens(device);
  await device.setOffline(true);
  await screens.enterLead({lastName: 'Probe'});
  await screens.getButton('common:more').waitFor();
  const snapshot = await team.admin.api.delete(`/members/${member.id}`);
  await device.setOffline(false);
  return snapshot.team.inviteCode;
}
