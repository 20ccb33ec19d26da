import {buildLead, buildSnapshot} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {withLead} from '../../../components';
import {selectLeadById} from '../../../sync';
import ConversationActions from '../components/ConversationActions';
import ConversationSections from '../components/ConversationSections';

/** Renders a screen of one lead. `lead` and `snapshot` hold overrides of the factories. */
export async function renderLeadScreen(
  Screen,
  {lead: overrides, snapshot, params, ...options} = {},
) {
  const lead = buildLead(overrides);
  const context = await renderScreen(Screen, {
    params: {leadId: lead.id, ...params},
    leads: [lead],
    snapshot: buildSnapshot(snapshot),
    ...options,
  });
  return {...context, getLead: () => selectLeadById(context.getState(), lead.id)};
}

const ConversationScreen = withLead(({lead}) =>
  lead.deleted ? null : (
    <>
      <ConversationActions lead={lead} hasChecklist />
      <ConversationSections lead={lead} />
    </>
  ),
);

/** Renders the conversation's parts as Lead detail hosts them. */
export function renderConversation(options) {
  return renderLeadScreen(ConversationScreen, options);
}

export function fillStorage(platform) {
  platform.controls.setStorageWriteError(new Error('No space left on device'));
}
