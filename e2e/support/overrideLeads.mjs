/** Replaces each pulled lead with `changeLead(lead)`, for states that the server rarely reaches. */
export function overrideLeads(page, changeLead) {
  return page.route('**/api/v1/leads?*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    await route.fulfill({response, json: {...json, leads: json.leads.map(changeLead)}});
  });
}
