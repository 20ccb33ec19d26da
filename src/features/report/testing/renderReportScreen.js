import {v4 as createUuid} from 'uuid';
import {buildLead, buildMaterial, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {selectLeadById} from '../../../sync';

export const BUDGET = {id: createUuid(), name: 'Budget', weight: 1};
const TEMPLATE = {
  id: createUuid(),
  name: 'Thank you',
  subject: 'Thanks',
  body: 'Hello',
  language: 'en',
  materialIds: [],
};

/**
 * Renders a screen of one lead, in a team that uses every stage but the questions. `lead` and
 * `snapshot` hold overrides of the factories.
 */
export async function renderReportScreen(
  Screen,
  {lead: overrides, otherLeads = [], snapshot, params, ...options} = {},
) {
  const lead = buildLead(overrides);
  const context = await renderScreen(Screen, {
    params: {leadId: lead.id, ...params},
    leads: [lead, ...otherLeads],
    snapshot: buildSnapshot({
      criteria: [BUDGET],
      templates: [TEMPLATE],
      materials: [buildMaterial()],
      ...snapshot,
    }),
    ...options,
  });
  return {...context, getLead: (id = lead.id) => selectLeadById(context.getState(), id)};
}
