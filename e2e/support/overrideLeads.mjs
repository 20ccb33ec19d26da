import {compactLead, expandLead} from '@fairjot/domain';

/** Replaces each pulled lead with `changeLead(lead)`, for states that the server rarely reaches. */
export function overrideLeads(page, changeLead) {
  return page.route('**/api/v1/leads?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    const leads = json.leads.map(expandLead).map(changeLead).map(compactLead);
    await route.fulfill({response, json: {...json, leads}});
  });
}
