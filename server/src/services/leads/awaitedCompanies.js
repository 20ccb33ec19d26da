// `awaited_companies` links each colleague who was added without a company to the leads that can
// supply it. Only the colleague's document holds that link, so those leads could not find it.
import {listCompanySourceIds, listConversationIds} from '@fairjot/domain';
import {selectRows, sequelize} from '../../config/database.js';
import {enqueueJob} from '../jobQueue.js';

const listAwaitedIds = lead => (lead ? listCompanySourceIds(lead) : []);
// A survivor also supplies the colleagues of the leads that it has absorbed.
const listSuppliedIds = lead => (lead?.company ? listConversationIds(lead) : []);

/** Resolves to the current `{leadId, sourceId}` links of each lead whose links have changed. */
async function replaceLinks(changes, transaction) {
  const leads = changes
    .filter(({before, after}) => listAwaitedIds(before).join() !== listAwaitedIds(after).join())
    .map(({after}) => after);
  if (leads.length === 0) {
    return [];
  }
  const links = leads.flatMap(lead =>
    listAwaitedIds(lead).map(sourceId => ({leadId: lead.id, sourceId})),
  );
  await sequelize.query('DELETE FROM awaited_companies WHERE lead_id = ANY($1::uuid[])', {
    bind: [leads.map(lead => lead.id)],
    transaction,
  });
  await sequelize.query(
    'INSERT INTO awaited_companies SELECT * FROM unnest($1::uuid[], $2::uuid[]) ON CONFLICT DO NOTHING',
    {bind: [links.map(link => link.leadId), links.map(link => link.sourceId)], transaction},
  );
  return links;
}

/** Resolves to the links whose source has just got a company. A new lead has no colleague yet. */
async function findSuppliedLinks(changes, transaction) {
  const sourceIds = changes
    .filter(({before}) => before)
    .flatMap(({before, after}) => {
      const previousIds = listSuppliedIds(before);
      return listSuppliedIds(after).filter(id => !previousIds.includes(id));
    });
  if (sourceIds.length === 0) {
    return [];
  }
  return selectRows(
    `SELECT lead_id AS "leadId", source_id AS "sourceId" FROM awaited_companies
     WHERE source_id = ANY($1::uuid[])`,
    [sourceIds],
    transaction,
  );
}

/** A job does the copying, since the write has loaded only one side of each link. */
export async function updateAwaitedCompanies({teamId, changes, transaction}) {
  const links = [
    ...(await replaceLinks(changes, transaction)),
    ...(await findSuppliedLinks(changes, transaction)),
  ];
  if (links.length > 0) {
    await enqueueJob('copyAwaitedCompanies', {teamId, links}, {transaction});
  }
}
